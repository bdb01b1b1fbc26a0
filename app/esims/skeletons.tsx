import { View } from 'react-native';

import { PlanOptionBlocks } from '@/components/plan-option';
import { Card } from '@/components/ui/card';
import { ListSkeleton, Skeleton, SkeletonBlock } from '@/components/ui/skeleton';

const CHART_BAR_CLASS_NAMES = ['h-8', 'h-12', 'h-7', 'h-16', 'h-10', 'h-14', 'h-6'];

function PlanTitleBlocks() {
  return (
    <View className="flex-row items-center gap-3">
      <SkeletonBlock className="h-9 w-9 rounded-full" />
      <SkeletonBlock className="h-4 w-1/3" />
    </View>
  );
}

function ChartBlocks() {
  return (
    <View className="h-[136px] gap-3">
      <SkeletonBlock className="h-3.5 w-1/4" />
      <View className="flex-row items-end gap-2">
        {CHART_BAR_CLASS_NAMES.map((className) => (
          <SkeletonBlock key={className} className={`flex-1 ${className}`} />
        ))}
      </View>
      <SkeletonBlock className="mt-4 h-3.5 w-1/2 self-center" />
    </View>
  );
}

export function ChartSkeleton() {
  return (
    <Skeleton>
      <ChartBlocks />
    </Skeleton>
  );
}

export function EsimListSkeleton() {
  return (
    <>
      <Skeleton>
        <Card className="gap-3 rounded-[20px] p-[18px]">
          <PlanTitleBlocks />
          <SkeletonBlock className="mt-7 h-10 w-1/2" />
          <SkeletonBlock className="h-2" />
          <SkeletonBlock className="h-3 w-3/5" />
          <SkeletonBlock className="h-3 w-2/5" />
          <View className="mt-1 flex-row gap-2">
            <SkeletonBlock className="h-11 flex-1 rounded-control" />
            <SkeletonBlock className="h-11 flex-1 rounded-control" />
          </View>
        </Card>
      </Skeleton>
      <ListSkeleton rowCount={2} />
    </>
  );
}

export function EsimDetailSkeleton() {
  return (
    <>
      <Skeleton>
        <Card className="gap-4">
          <PlanTitleBlocks />
          <View className="flex-row items-center gap-4">
            <View className="h-32 w-32 rounded-full border-[11px] border-border" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-3 w-1/2" />
              <SkeletonBlock className="h-4 w-5/6" />
              <SkeletonBlock className="mt-3 h-3 w-1/2" />
              <SkeletonBlock className="h-4 w-5/6" />
            </View>
          </View>
          <ChartBlocks />
        </Card>
      </Skeleton>
      <ListSkeleton rowCount={3} />
    </>
  );
}

export function TopUpChoiceSkeleton() {
  return (
    <Skeleton>
      <View className="gap-2.5 px-1 pb-1 pt-2">
        <SkeletonBlock className="h-4 w-1/3" />
        <SkeletonBlock className="h-3 w-5/6" />
      </View>
      <PlanOptionBlocks count={3} />
    </Skeleton>
  );
}
