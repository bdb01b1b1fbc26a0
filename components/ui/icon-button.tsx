import { mergeClassNames } from '@/lib/class-names';

import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  plain: { className: '', color: 'foreground' },
  subtle: { className: 'bg-subtle', color: 'foreground' },
  translucent: { className: 'bg-white/15', color: 'white' },
} as const;

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({ icon, variant = 'plain', className, ...props }: IconButtonProps) {
  return (
    <Touchable
      className={mergeClassNames(
        'h-11 w-11 items-center justify-center rounded-full',
        VARIANTS[variant].className,
        className,
      )}
      {...props}
    >
      <Icon name={icon} size={22} color={VARIANTS[variant].color} />
    </Touchable>
  );
}
