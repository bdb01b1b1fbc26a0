import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useNow } from '@/hooks/use-now';
import type { EsimResponse } from '@/lib/api';

import { HomeCountryNotice, InstallBeforeTravelNotice, WifiNotice } from '../notices';
import { listUsablePlans } from '../plans';

/** What to know before installing `esim`. No notice blocks the installation. */
export function GuideNotices({ esim }: { esim: EsimResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUsablePlan = listUsablePlans(esim, useNow()).length > 0;
  if (esim.installedAt) {
    return (
      <Notice
        tone="success"
        title={t('install.notices.installed.title')}
        message={t('install.notices.installed.message')}
        action={{
          label: t('install.reinstallHelp'),
          onPress: () => navigation.navigate('Reinstall', { esimId: esim.id }),
        }}
      />
    );
  }
  return (
    <>
      {!hasUsablePlan && <Notice message={t('install.notices.noPlan')} />}
      <InstallBeforeTravelNotice esim={esim} />
      {!esim.companion && <WifiNotice />}
      <HomeCountryNotice esim={esim} />
    </>
  );
}
