import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

import { Card } from './card';
import { Divider } from './divider';

/** A card of rows with a divider between each two. */
export function ListGroup({ children }: { children: ReactNode }) {
  return (
    <Card className="py-0">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

interface ListGroupSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a `ListGroup`, for virtualised lists that render rows separately. */
export function ListGroupSlice({ isFirst, isLast, children }: ListGroupSliceProps) {
  return (
    <View
      className={mergeClassNames(
        'border-x border-border bg-surface px-4',
        isFirst && 'rounded-t-2xl border-t',
        isLast && 'rounded-b-2xl border-b',
      )}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
