import { Pressable, type PressableProps } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

export interface TouchableProps extends Omit<PressableProps, 'aria-label'> {
  /** What a screen reader announces. */
  label: string;
}

/** The base of every control: a role, a label and feedback while it is pressed. */
export function Touchable({ label, role = 'button', className, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={mergeClassNames('active:opacity-70', props.disabled && 'opacity-50', className)}
      {...props}
    />
  );
}
