import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/detail-row';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import type { EsimResponse } from '@/lib/api';

/** The code that the phone asks for during any install method. Most eSIMs have none. */
export function ConfirmationCode({ esim }: { esim: EsimResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (esim.confirmationCode) {
    return (
      <ListGroup>
        <DetailRow name={t('install.details.confirmationCode')} value={esim.confirmationCode} />
      </ListGroup>
    );
  }
  if (!esim.confirmationCodeRequired) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={t('install.notices.missingConfirmationCode')}
      action={{
        label: t('install.contactSupport'),
        onPress: () => navigation.navigate('ContactSupport', { iccid: esim.iccid }),
      }}
    />
  );
}
