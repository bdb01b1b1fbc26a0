import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Emblem, type EmblemProps } from './emblem';
import { Text } from './text';

interface EmptyStateProps extends EmblemProps {
  title: string;
  message: string;
  /** The actions. */
  children?: ReactNode;
}

export function EmptyState({ title, message, children, ...emblem }: EmptyStateProps) {
  return (
    <View className="grow justify-center gap-2.5 px-4 py-6">
      <Emblem {...emblem} />
      <Text role="heading" variant="heading" className="mt-3 text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
      {children && <View className="mt-3 gap-2">{children}</View>}
    </View>
  );
}
