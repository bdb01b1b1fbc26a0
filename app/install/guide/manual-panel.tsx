import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/detail-row';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { useDevice } from '@/hooks/use-device';
import type { EsimResponse } from '@/lib/api';

import type { PhoneFamily } from '../steps/phone-family';
import { ConfirmationCode } from './confirmation-code';
import { CopyAndOpenSettingsButton } from './copy-and-open-settings-button';

interface ManualPanelProps {
  esim: EsimResponse;
  activationString: string;
  family: PhoneFamily;
}

/** An iPhone takes the address and the code separately, and Android the whole string. */
export function ManualPanel({ esim, activationString, family }: ManualPanelProps) {
  const { t } = useTranslation();
  const { phone } = useDevice().esimInstaller;
  if (family === 'iphone') {
    return (
      <>
        <SeparateFields esim={esim} />
        <ConfirmationCode esim={esim} />
      </>
    );
  }
  return (
    <>
      <ListGroup>
        <DetailRow name={t('install.details.activationString')} value={activationString} />
      </ListGroup>
      {phone.platform === 'android' && !esim.companion && (
        <CopyAndOpenSettingsButton variant="secondary" activationString={activationString} />
      )}
      <ConfirmationCode esim={esim} />
      <SectionLabel>{t('install.manual.separateFields')}</SectionLabel>
      <SeparateFields esim={esim} />
    </>
  );
}

function SeparateFields({ esim }: { esim: EsimResponse }) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <DetailRow name={t('install.details.smdpAddress')} value={esim.smdpAddress} />
      {esim.activationCode === '' ? (
        <ListRow
          title={t('install.details.activationCode')}
          subtitle={t('install.details.noActivationCode')}
        />
      ) : (
        <DetailRow name={t('install.details.activationCode')} value={esim.activationCode} />
      )}
      {esim.apn && <DetailRow name={t('install.details.apn')} value={esim.apn} />}
    </ListGroup>
  );
}
