import { useTranslation } from 'react-i18next';

import { TroubleshooterRow } from '@/components/troubleshooter-row';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionLabel } from '@/components/ui/section-label';
import { useEsims } from '@/hooks/use-esims';
import type { ScreenProps } from '@/lib/navigation';

import { InstallErrorList } from './install-error-list';

export function InstallErrorsScreen({ route, navigation }: ScreenProps<'InstallErrors'>) {
  const { t } = useTranslation();
  const { esimId } = route.params;
  const iccid = useEsims().data?.items.find(({ id }) => id === esimId)?.iccid;
  return (
    <Screen header={<ScreenHeader title={t('install.errors.title')} />}>
      <SectionLabel>{t('install.errors.question')}</SectionLabel>
      <InstallErrorList esimId={esimId} />
      <SectionLabel>{t('install.errors.other')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="phone-portrait"
          title={t('install.compatibility.title')}
          onPress={() => navigation.navigate('Compatibility')}
        />
        <TroubleshooterRow esimId={esimId} />
        <ListRow
          icon="chatbubbles"
          title={t('install.contactSupport')}
          subtitle={t('install.errors.supportHint')}
          onPress={() => navigation.navigate('ContactSupport', { iccid })}
        />
      </ListGroup>
    </Screen>
  );
}
