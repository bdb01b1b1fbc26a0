import { ActivityIndicator } from 'react-native';

import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useTheme } from '@/hooks/use-theme';
import { mergeClassNames } from '@/lib/class-names';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'bg-subtle', color: 'foreground' },
  link: { className: 'min-h-11 px-0 py-1', color: 'primary' },
  success: { className: 'bg-successSoft', color: 'success' },
  danger: { className: 'bg-dangerSoft', color: 'danger' },
  // For navy backgrounds.
  gold: { className: 'bg-gold', color: 'deepNavy' },
  translucent: { className: 'bg-white/15', color: 'white' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  /** Hidden with large text, where the label needs the width. */
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  className,
}: ButtonProps) {
  const { colors } = useTheme();
  const { color, className: variantClassName } = VARIANTS[variant];
  const hasLargeText = useHasLargeText();
  const isSmall = size === 'small' || variant === 'link';
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      className={mergeClassNames(
        'flex-row items-center justify-center gap-2 rounded-control py-2',
        isSmall ? 'min-h-11 px-3.5' : 'min-h-[54px] px-4',
        variantClassName,
        isLoading && 'opacity-90',
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && !hasLargeText && icon && <Icon name={icon} size={18} color={color} isInline />}
      <Text
        variant="subheading"
        color={color}
        maxFontSizeMultiplier={1.7}
        className="shrink text-center"
        style={isSmall && { fontSize: 14 }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
