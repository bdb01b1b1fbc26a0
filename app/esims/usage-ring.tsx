import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/theme';

const SIZE = 128;
const STROKE_WIDTH = 11;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface UsageRingProps {
  usedPercent: number;
  color: ColorToken;
  children: ReactNode;
}

export function UsageRing({ usedPercent, color, children }: UsageRingProps) {
  const { colors } = useTheme();
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <View className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <View aria-hidden className="absolute inset-0">
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} stroke={colors.subtle} />
          {usedPercent > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * usedPercent) / 100, CIRCUMFERENCE]}
              transform={`rotate(-90 ${CENTER} ${CENTER})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
