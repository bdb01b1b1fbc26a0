import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/use-has-large-text';

import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import type { Tone } from './tones';
import { Touchable } from './touchable';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 py-3';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Shown under the subtitle, for a badge that would leave the text too little width. */
  footer?: ReactNode;
  /** Shown on a tile at the start, unless the text is large. `leading` takes anything else, such as a flag. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Muted text at the end. `trailing` takes anything else, such as a badge or a switch. */
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  disabled?: boolean;
  /** Replaces the announced title, subtitle and value of a row with `onPress`. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  footer,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  disabled,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
}: ListRowProps) {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {icon ? !hasLargeText && <IconTile icon={icon} tone={tone} /> : leading}
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {footer ? <View className="flex-row pt-1.5">{footer}</View> : null}
      </View>
      {value ? (
        <Text variant="caption" color="muted" className="max-w-[40%]">
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );
  if (!onPress) {
    return <View className={ROW_CLASS_NAME}>{content}</View>;
  }
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={disabled}
      className={ROW_CLASS_NAME}
    >
      {content}
    </Touchable>
  );
}
