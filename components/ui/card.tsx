import { View, type ViewProps } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={mergeClassNames('rounded-2xl border border-border bg-surface p-4', className)}
      {...props}
    />
  );
}
