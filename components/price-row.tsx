import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/use-has-large-text';

import { ListRow } from './ui/list-row';

interface PriceRowProps extends Omit<ComponentProps<typeof ListRow>, 'trailing' | 'footer'> {
  price: ReactElement;
}

/** A list row with a price at its end, or below its text when the text is large. */
export function PriceRow({ price, ...row }: PriceRowProps) {
  return useHasLargeText() ? (
    <ListRow {...row} footer={price} hasChevron={false} />
  ) : (
    <ListRow {...row} trailing={<View className={row.onPress && '-me-1.5'}>{price}</View>} />
  );
}
