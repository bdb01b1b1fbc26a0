import { mergeClassNames } from '@/lib/class-names';
import { playSelectionHaptic } from '@/lib/haptics';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  disabled?: boolean;
  className?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  disabled,
  className,
}: ChipProps) {
  const color = isSelected ? 'onPrimary' : 'foreground';
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className={mergeClassNames(
        'min-h-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-xl px-4',
        isSelected ? 'bg-primary' : 'bg-subtle',
        className,
      )}
    >
      {icon && <Icon name={icon} size={16} color={color} isInline />}
      <Text
        weight="bold"
        color={color}
        numberOfLines={1}
        className="shrink"
        style={{ fontSize: 14 }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
