import { useTranslation } from 'react-i18next';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextField } from './text-field';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      // The placeholder does not wrap, so it grows less than typed text.
      maxFontSizeMultiplier={value === '' ? 1.1 : 1.6}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon name="search" color="muted" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
            className="-me-3"
          />
        )
      }
    />
  );
}
