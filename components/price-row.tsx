import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useHasLargeText } from '@/hooks/use-has-large-text';

import { ListRow } from './ui/list-row';

// On a narrower screen, a chevron beside the price would split a long name mid-word.
const MIN_WIDTH_FOR_CHEVRON = 360;

interface PriceRowProps extends Omit<ComponentProps<typeof ListRow>, 'trailing' | 'footer'> {
  price: ReactElement;
}

/** A list row with a price at its end, or below its text when the text is large. */
export function PriceRow({ price, ...row }: PriceRowProps) {
  const { width } = useWindowDimensions();
  const hasChevron = row.onPress !== undefined && width >= MIN_WIDTH_FOR_CHEVRON;
  return useHasLargeText() ? (
    <ListRow {...row} footer={price} hasChevron={false} />
  ) : (
    <ListRow
      {...row}
      hasChevron={hasChevron}
      trailing={<View className={hasChevron ? '-me-1.5' : undefined}>{price}</View>}
    />
  );
}
