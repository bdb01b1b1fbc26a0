import type { TFunction } from 'i18next';

import type { SupportSubject } from './support-draft';

function listOpeningLines({ orderId, iccid }: SupportSubject, t: TFunction): string[] {
  return [
    t('help.contact.greeting'),
    ...(orderId ? [t('help.contact.orderLine', { orderId })] : []),
    ...(iccid ? [t('help.contact.iccidLine', { iccid })] : []),
  ];
}

/** Sets the `text` parameter, from which WhatsApp and Telegram fill in the message. */
export function buildMessagingUrl(baseUrl: string, subject: SupportSubject, t: TFunction): string {
  const url = new URL(baseUrl);
  url.searchParams.set('text', listOpeningLines(subject, t).join('\n'));
  // URLSearchParams writes a space as `+`, which some apps show literally.
  url.search = url.search.replace(/\+/g, '%20');
  return url.href;
}

/** Builds a `mailto:` link as RFC 6068 defines it, with CRLF line breaks. */
export function buildMailUrl(address: string, subject: SupportSubject, t: TFunction): string {
  const recipient = address.split('@').map(encodeURIComponent).join('@');
  const subjectLine = encodeURIComponent(t('help.contact.mailSubject'));
  const body = encodeURIComponent(`${listOpeningLines(subject, t).join('\r\n')}\r\n\r\n`);
  return `mailto:${recipient}?subject=${subjectLine}&body=${body}`;
}
