import { getCountryCallingCode } from 'libphonenumber-js/min';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useFormatters } from '@/hooks/use-formatters';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import {
  getExampleMobileNumber,
  maskPhoneInput,
  parsePhoneInput,
  type PhoneInput,
} from '@/lib/phone-number';

import { CallingCodeSheet } from './calling-code-sheet';
import { Flag } from './flag';
import { Icon } from './ui/icon';
import { Text } from './ui/text';
import { TextField, type TextFieldProps } from './ui/text-field';
import { Touchable } from './ui/touchable';

interface PhoneFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  ref?: Ref<TextInput>;
  value: PhoneInput;
  onChange: (value: PhoneInput) => void;
}

export function PhoneField({ value, onChange, ...props }: PhoneFieldProps) {
  const { t } = useTranslation();
  const { getCountryName } = useFormatters();
  const hasLargeText = useHasLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const callingCode = `+${getCountryCallingCode(value.country)}`;
  return (
    <>
      <TextField
        isLeftToRight
        inputMode="tel"
        maxFontSizeMultiplier={1.3}
        style={{ letterSpacing: 0.8 }}
        placeholder={getExampleMobileNumber(value.country)}
        value={maskPhoneInput(value)}
        onChangeText={(text) => onChange(parsePhoneInput(text, value.country))}
        leading={
          <Touchable
            label={t('common.phone.countryButton', {
              country: getCountryName(value.country),
              callingCode,
            })}
            disabled={props.editable === false}
            onPress={() => setIsSheetOpen(true)}
            className="min-h-11 flex-row items-center gap-2 border-e border-border pe-3"
          >
            {!hasLargeText && <Flag isoCode={value.country} size={24} />}
            <Text
              variant="subheading"
              maxFontSizeMultiplier={1.3}
              style={{ writingDirection: 'ltr' }}
            >
              {callingCode}
            </Text>
            <Icon name="chevron-down" size={16} color="muted" />
          </Touchable>
        }
        {...props}
      />
      <CallingCodeSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={(country) => {
          onChange({ country, number: value.number.startsWith('+') ? '' : value.number });
          setIsSheetOpen(false);
        }}
      />
    </>
  );
}
