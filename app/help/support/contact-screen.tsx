import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Emblem } from '@/components/ui/emblem';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast';
import { useDevice } from '@/hooks/use-device';
import { useAppSelector } from '@/hooks/use-store';
import { useStoredValue } from '@/hooks/use-stored-value';
import { useGetConfigQuery } from '@/lib/api';
import { getErrorMessage } from '@/lib/api/api-error';
import type { ScreenProps } from '@/lib/navigation';
import { selectNetworkType } from '@/lib/store/connection';

import { SubjectDetails } from './subject-details';
import { supportDraft } from './support-draft';
import { buildMailUrl, buildMessagingUrl } from './support-links';

export function ContactScreen({ navigation, route }: ScreenProps<'ContactSupport'>) {
  const { t } = useTranslation();
  const { links } = useDevice();
  // The chat and the mail app work while only Landfall's server is unreachable.
  const hasNetwork = useAppSelector(selectNetworkType) !== 'none';
  const { data: config, error, refetch } = useGetConfigQuery();
  const [draft] = useStoredValue(supportDraft);
  const subject = route.params ?? {};

  function openLink(url: string, failureMessage: string): void {
    links.openUrl(url).catch(() => showErrorToast(failureMessage));
  }

  function openChat(): void {
    if (config) {
      const url = buildMessagingUrl(config.supportMessagingUrl, subject, t);
      openLink(url, t('help.contact.chatFailed'));
    }
  }

  function openMailApp(): void {
    if (config) {
      openLink(buildMailUrl(config.supportEmail, subject, t), t('help.contact.mailFailed'));
    }
  }

  return (
    <Screen header={<ScreenHeader title={t('help.contact.title')} />}>
      <View className="gap-1 py-3">
        <Emblem icon="chatbubbles" size={112} />
        <Text role="heading" variant="heading" className="mt-3 text-center">
          {t('help.contact.heading')}
        </Text>
        <Text color="muted" className="text-center">
          {t('help.contact.message')}
        </Text>
      </View>
      {!hasNetwork && <Notice icon="cloud-offline" message={t('help.contact.offline')} />}
      {hasNetwork && !config && error !== undefined && (
        <Notice
          tone="warning"
          message={getErrorMessage(error, t)}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      <ListGroup>
        <ListRow
          icon="chatbubble-ellipses"
          tone="success"
          title={t('help.contact.chat')}
          subtitle={t('help.contact.chatHint')}
          onPress={openChat}
          disabled={!config}
        />
        <ListRow
          icon="create"
          tone="accent"
          title={t('help.contact.form')}
          subtitle={t(draft.message ? 'help.contact.draftHint' : 'help.contact.formHint')}
          onPress={() => navigation.navigate('SupportMessage', subject)}
        />
        <ListRow
          icon="mail"
          title={t('help.contact.mail')}
          subtitle={config?.supportEmail}
          onPress={openMailApp}
          disabled={!config}
        />
      </ListGroup>
      <SubjectDetails subject={subject} />
    </Screen>
  );
}
