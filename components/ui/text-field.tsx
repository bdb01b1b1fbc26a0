import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps, type TextStyle } from 'react-native';

import { useIsRightToLeft, useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { mergeClassNames } from '@/lib/class-names';
import { getFontFamily } from '@/lib/fonts';

import { Notice } from './notice';
import { IsInsideSheetContext } from './sheet';
import { Text } from './text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, where the placeholder says the same. */
  isLabelHidden?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** For phone numbers, codes and e-mail addresses, which no language mirrors. */
  isLeftToRight?: boolean;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  leading,
  trailing,
  isLeftToRight = false,
  className,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const language = useLanguage();
  const isRightToLeft = useIsRightToLeft() && !isLeftToRight;
  const [isFocused, setIsFocused] = useState(false);
  // A sheet only moves above the keyboard for its own input component.
  const Input = use(IsInsideSheetContext) ? BottomSheetTextInput : TextInput;
  const inputStyle: TextStyle = {
    flex: 1,
    minWidth: 0,
    minHeight: props.multiline ? 132 : 52,
    paddingVertical: props.multiline ? 14 : 0,
    textAlign: isRightToLeft ? 'right' : 'left',
    textAlignVertical: props.multiline ? 'top' : 'center',
    fontFamily: getFontFamily(language, 'medium'),
    fontSize: 16,
    color: colors.foreground,
  };
  return (
    <View className="gap-3">
      {!isLabelHidden && <Text variant="subheading">{label}</Text>}
      <View
        style={isLeftToRight && { direction: 'ltr' }}
        className={mergeClassNames(
          'flex-row items-center gap-3 rounded-control border border-border bg-surface px-3.5',
          isFocused && 'border-primary',
          error && 'border-danger',
          className,
        )}
      >
        {leading}
        <Input
          aria-label={label}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={1.6}
          style={[inputStyle, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      {error ? <Notice tone="danger" message={error} /> : null}
    </View>
  );
}
