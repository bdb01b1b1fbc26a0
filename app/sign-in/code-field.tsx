import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/use-theme';
import { mergeClassNames } from '@/lib/class-names';
import { extractDigits } from '@/lib/text-input';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  label: string;
  value: string;
  onChange: (code: string) => void;
  hasError: boolean;
}

/** Six boxes under one invisible input, since SMS autofill and paste fill a single input. */
export function CodeField({ label, value, onChange, hasError }: CodeFieldProps) {
  const { scheme } = useTheme();
  return (
    <View>
      <View aria-hidden className="flex-row gap-2" style={{ direction: 'ltr' }}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={mergeClassNames(
              'h-[60px] flex-1 justify-center rounded-control border border-border bg-surface',
              index === value.length && 'border-2 border-primary',
              hasError && 'border-danger',
            )}
          >
            <Text variant="title" weight="bold" className="text-center">
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        keyboardAppearance={scheme}
        value={value}
        onChangeText={(text) => onChange(extractCode(text, value))}
        // iOS ignores touches on a view whose opacity is 0.01 or less.
        style={[StyleSheet.absoluteFill, { opacity: 0.02, color: 'transparent' }]}
      />
    </View>
  );
}

/** A whole code that is pasted after some typed digits replaces them. */
function extractCode(text: string, previousCode: string): string {
  const digits = extractDigits(text);
  const addedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : digits;
  return (addedDigits.length >= CODE_LENGTH ? addedDigits : digits).slice(0, CODE_LENGTH);
}
