import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { showErrorToast } from '@/components/ui/toast';
import { useDevice } from '@/hooks/use-device';
import { api } from '@/lib/api';

import { CreditsSheet } from './credits-sheet';

const LEGAL_PAGES = [
  { name: 'terms', icon: 'document-text', urlField: 'termsUrl' },
  { name: 'privacy', icon: 'shield-checkmark', urlField: 'privacyUrl' },
] as const;

export function AboutGroup() {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { data: config } = api.endpoints.getConfig.useQueryState();
  const [areCreditsOpen, setAreCreditsOpen] = useState(false);

  function openPage(url: string | undefined): void {
    if (url === undefined) {
      showErrorToast(t('common.errors.unreachable'));
      return;
    }
    links.openUrl(url).catch(() => showErrorToast(t('account.linkFailed')));
  }

  return (
    <>
      <ListGroup>
        {LEGAL_PAGES.map(({ name, icon, urlField }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`account.${name}`)}
            hasChevron={false}
            trailing={<Icon name="open-outline" size={18} color="muted" />}
            onPress={() => openPage(config?.[urlField])}
          />
        ))}
        <ListRow
          icon="heart"
          title={t('account.credits.title')}
          onPress={() => setAreCreditsOpen(true)}
        />
      </ListGroup>
      <CreditsSheet isOpen={areCreditsOpen} onClose={() => setAreCreditsOpen(false)} />
    </>
  );
}
