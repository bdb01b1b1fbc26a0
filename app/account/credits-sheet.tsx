import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

// The same works as in assets/README.md.
const WORKS = [
  { use: 'flags', name: 'circle-flags', author: 'HatScripts', licence: 'MIT' },
  {
    use: 'maps',
    name: 'Natural Earth',
    author: 'Natural Earth contributors',
    licence: 'Public domain',
  },
  { use: 'maps', name: 'world-atlas', author: 'Michael Bostock', licence: 'ISC' },
  { use: 'countryNames', name: 'CLDR', author: 'Unicode, Inc.', licence: 'Unicode License v3' },
  { use: 'typefaces', name: 'Plus Jakarta Sans', author: 'Tokotype', licence: 'SIL OFL 1.1' },
  { use: 'typefaces', name: 'IBM Plex Sans Arabic', author: 'IBM Corp.', licence: 'SIL OFL 1.1' },
  { use: 'icons', name: 'Ionicons', author: 'Ionic', licence: 'MIT' },
] as const;

export function CreditsSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('account.credits.title')}>
      <Text color="muted">{t('account.credits.message')}</Text>
      <ListGroup>
        {WORKS.map(({ use, name, author, licence }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={`${author} · ${licence}`}
            value={t(`account.credits.uses.${use}`)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
