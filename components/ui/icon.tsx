import Ionicons from '@expo/vector-icons/Ionicons';

import { useIsRightToLeft } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

// `help` is among them because the Arabic question mark is mirrored.
const DIRECTIONAL_NAME_PATTERN =
  /-(back|forward|undo|redo)|^(help|log-out|open|paper-plane|send|toggle|trending)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** For an icon beside a label: it grows with the phone's text size. */
  isInline?: boolean;
}

/** A decorative icon. One that points along the reading direction is mirrored for Arabic. */
export function Icon({ name, size = 20, color = 'primary', isInline = false }: IconProps) {
  const { colors } = useTheme();
  const isMirrored = useIsRightToLeft() && DIRECTIONAL_NAME_PATTERN.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={1.5}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
