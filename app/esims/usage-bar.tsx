import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { mergeClassNames } from '@/lib/class-names';
import type { ColorToken } from '@/lib/theme';

interface UsageBarProps {
  usedPercent: number;
  color: ColorToken;
  isOnNavy?: boolean;
}

/** Decorative: the figures and the level are always beside it in words. */
export function UsageBar({ usedPercent, color, isOnNavy = false }: UsageBarProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      className={mergeClassNames(
        'h-2 overflow-hidden rounded-full',
        isOnNavy ? 'bg-white/20' : 'bg-subtle',
      )}
    >
      <View
        className="h-2 rounded-full"
        style={{ width: `${usedPercent}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
