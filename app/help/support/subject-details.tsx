import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CopyButton } from '@/components/copy-button';
import { ListGroup } from '@/components/ui/list-group';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';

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
        {subject.orderId && <SubjectRow name={t('help.contact.order')} value={subject.orderId} />}
        {subject.iccid && <SubjectRow name={t('help.contact.iccid')} value={subject.iccid} />}
      </ListGroup>
    </>
  );
}

function SubjectRow({ name, value }: { name: string; value: string }) {
  return (
    <View className="flex-row items-center gap-3 py-3">
      <View className="flex-1">
        <Text variant="caption" color="muted">
          {name}
        </Text>
        <Text variant="caption" weight="bold">
          {value}
        </Text>
      </View>
      <CopyButton text={value} name={name} />
    </View>
  );
}
