import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/detail-row';
import { ListGroup } from '@/components/ui/list-group';
import { SectionLabel } from '@/components/ui/section-label';

import { isEmptySubject, type SupportSubject } from './support-draft';

/** The order and ICCID that go with a message. They can be copied into a chat that drops them. */
export function SubjectDetails({ subject }: { subject: SupportSubject }) {
  const { t } = useTranslation();
  if (isEmptySubject(subject)) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('help.contact.included')}</SectionLabel>
      <ListGroup>
        {subject.orderId && <DetailRow name={t('help.contact.order')} value={subject.orderId} />}
        {subject.iccid && <DetailRow name={t('help.contact.iccid')} value={subject.iccid} />}
      </ListGroup>
    </>
  );
}
