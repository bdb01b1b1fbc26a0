import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PromptCard } from '@/components/prompt-card';
import { useEsimSupport } from '@/hooks/use-esim-support';
import { useLocalEsim } from '@/hooks/use-local-esim';
import { useAppSelector } from '@/hooks/use-store';
import type { EsimResponse } from '@/lib/api';
import { selectNetworkType } from '@/lib/store/connection';

/** Offers to move an installed eSIM that was not set up from this phone. */
export function NewPhonePrompt({ esim }: { esim: EsimResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLocal, markAsLocal } = useLocalEsim(esim.id);
  const isOnWifi = useAppSelector(selectNetworkType) === 'wifi';
  // A move disables the installed profile, which may carry this phone's mobile data.
  const canInstallHere = useEsimSupport() !== 'no' && isOnWifi;
  if (isLocal || !canInstallHere || !esim.installedAt || esim.replacementPending) {
    return null;
  }
  return (
    <PromptCard
      icon="phone-portrait"
      title={t('esims.newPhone.title')}
      message={t('esims.newPhone.message')}
      accept={{
        label: t('esims.newPhone.move'),
        onPress: () => navigation.navigate('Reinstall', { esimId: esim.id }),
      }}
      decline={{ label: t('esims.newPhone.dismiss'), onPress: markAsLocal }}
    />
  );
}
