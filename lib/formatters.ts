import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import type { Locale } from 'date-fns/locale';
import { arSA } from 'date-fns/locale/ar-SA';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import type { TFunction } from 'i18next';

import countryNames from '@/assets/data/country-names.json';
import type { DestinationSummary } from '@/lib/api';

import { isolateLeftToRight } from './bidi';
import type { Language } from './languages';
import { MEGABYTES_PER_GIGABYTE } from './plans';

const NO_BREAK_SPACE = '\u00a0';

// Arabic uses Western digits, as the phones' own mobile data settings do. Its numbers take the
// English format, because the digits of an Arabic `Intl` locale depend on the phone's region.
// date-fns declines the dual ("two hours ago") correctly in `arSA`, but not in `ar`.
const LOCALES: Record<Language, { numbers: string; dates: Locale; dayPattern: string }> = {
  en: { numbers: 'en-IE', dates: enGB, dayPattern: 'd MMM' },
  de: { numbers: 'de-DE', dates: de, dayPattern: 'd. MMM' },
  fr: { numbers: 'fr-FR', dates: fr, dayPattern: 'd MMM' },
  es: { numbers: 'es-ES', dates: es, dayPattern: 'd MMM' },
  ar: { numbers: 'en-IE', dates: arSA, dayPattern: 'd MMMM' },
};

/** An ISO 8601 string or milliseconds since the epoch. */
type Timestamp = string | number;

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters(language: Language, t: TFunction) {
  const { numbers, dates: locale, dayPattern } = LOCALES[language];
  const moneyFormat = new Intl.NumberFormat(numbers, { style: 'currency', currency: 'EUR' });
  const numberFormat = new Intl.NumberFormat(numbers, { maximumFractionDigits: 1 });
  const namesByIsoCode: Record<string, string> = countryNames[language];
  const regionNames: Record<string, string> = t('common.regions', { returnObjects: true });

  /** `€18.00`, or `−€2.00` with a true minus sign. */
  function formatMoney(cents: number): string {
    const text = moneyFormat.format(cents / 100).replace('-', '−');
    return language === 'ar' ? isolateLeftToRight(text) : text;
  }

  /** `1.8 GB`, or `450 MB` below a gigabyte. Rounds down, so it never promises too much. */
  function formatData(megabytes: number): string {
    const gigabytes = Math.floor((megabytes * 10) / MEGABYTES_PER_GIGABYTE) / 10;
    const text =
      gigabytes < 1
        ? t('common.units.megabytes', { amount: numberFormat.format(Math.floor(megabytes)) })
        : t('common.units.gigabytes', { amount: numberFormat.format(gigabytes) });
    return text.replace(' ', NO_BREAK_SPACE);
  }

  /** `30 days` */
  function formatDays(count: number): string {
    return t('common.units.days', { count });
  }

  /** Formats with a date-fns pattern, in the phone's time zone. */
  function formatDatePattern(timestamp: Timestamp, pattern: string): string {
    return format(timestamp, pattern, { locale });
  }

  /** `14 Apr`, with the year unless it is the current one. */
  function formatDate(timestamp: Timestamp): string {
    const pattern = isSameYear(timestamp, Date.now()) ? dayPattern : `${dayPattern} yyyy`;
    return formatDatePattern(timestamp, pattern);
  }

  /** `14 Apr, 18:20` */
  function formatDateTime(timestamp: Timestamp): string {
    const comma = language === 'ar' ? '،' : ',';
    return `${formatDate(timestamp)}${comma} ${formatDatePattern(timestamp, 'HH:mm')}`;
  }

  /** `2 hours ago`, or `just now` within a minute. */
  function formatTimeAgo(timestamp: Timestamp, now: number): string {
    if (now - new Date(timestamp).getTime() < 60_000) {
      return t('common.justNow');
    }
    return formatDistanceStrict(timestamp, now, { locale, addSuffix: true });
  }

  function getCountryName(isoCode: string): string {
    return namesByIsoCode[isoCode] ?? isoCode;
  }

  /** Falls back to the supplier's name for a destination that the app has no name for. */
  function getDestinationName({ id, type, name, isoCodes }: DestinationSummary): string {
    return (type === 'country' ? namesByIsoCode[isoCodes[0] ?? ''] : regionNames[id]) ?? name;
  }

  /** `Japan · 10 GB` */
  function formatPlanTitle(plan: { destination: DestinationSummary; dataMB: number }): string {
    return `${getDestinationName(plan.destination)} · ${formatData(plan.dataMB)}`;
  }

  return {
    formatData,
    formatDate,
    formatDatePattern,
    formatDateTime,
    formatDays,
    formatMoney,
    formatPlanTitle,
    formatTimeAgo,
    getCountryName,
    getDestinationName,
  };
}
