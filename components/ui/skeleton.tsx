import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { mergeClassNames } from '@/lib/class-names';

import { ListGroup } from './list-group';

/** Pulses the `SkeletonBlock`s inside it, and tells screen readers that content is loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      <View className="gap-3">{children}</View>
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }) {
  return <View className={mergeClassNames('rounded-lg bg-border', className)} />;
}

/** The loading state of a `ListGroup`. */
export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <Skeleton>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 py-3">
            <SkeletonBlock className="h-10 w-10 rounded-full" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-3.5 w-1/2" />
              <SkeletonBlock className="h-3 w-1/3" />
            </View>
            <SkeletonBlock className="h-3.5 w-14" />
          </View>
        ))}
      </ListGroup>
    </Skeleton>
  );
}
