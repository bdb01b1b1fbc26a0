import { ListSkeleton, SkeletonBlock } from '@/components/ui/skeleton';

/** The loading state of a navy summary card above a labelled list of offers. */
export function OfferListSkeleton() {
  return (
    <>
      <SkeletonBlock className="h-[108px] rounded-2xl" />
      <SkeletonBlock className="mx-1 mt-3 h-3 w-36" />
      <ListSkeleton rowCount={2} />
    </>
  );
}
