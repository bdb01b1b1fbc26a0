import type { ReactNode } from 'react';

import { ListSkeleton, SkeletonBlock } from '@/components/ui/skeleton';

/** The loading state of a navy summary card, `children` and a labelled list of offers. */
export function OfferListSkeleton({ children }: { children?: ReactNode }) {
  return (
    <>
      <SkeletonBlock className="h-[108px] rounded-2xl" />
      {children}
      <SkeletonBlock className="mx-1 mt-3 h-3 w-36" />
      <ListSkeleton rowCount={2} />
    </>
  );
}
