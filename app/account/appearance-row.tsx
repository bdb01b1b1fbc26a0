import { useTranslation } from 'react-i18next';

import { useStoredValue } from '@/hooks/use-stored-value';
import { appearancePreference } from '@/lib/store/preferences';

import { ChoiceRow } from './choice-row';

const OPTIONS = [
  { value: 'system', icon: 'phone-portrait' },
  { value: 'light', icon: 'sunny' },
  { value: 'dark', icon: 'moon' },
] as const;

export function AppearanceRow() {
  const { t } = useTranslation();
  const [preference, setPreference] = useStoredValue(appearancePreference);
  return (
    <ChoiceRow
      icon="contrast"
      title={t('account.appearance.title')}
      summary={t(`account.appearance.${preference}`)}
      options={OPTIONS.map(({ value, icon }) => ({
        value,
        title: t(`account.appearance.${value}`),
        subtitle: value === 'system' ? t('account.appearance.systemHint') : undefined,
        icon,
      }))}
      value={preference}
      onChange={setPreference}
    />
  );
}
