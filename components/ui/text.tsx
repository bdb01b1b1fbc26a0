import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useIsRightToLeft, useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { mergeClassNames } from '@/lib/class-names';
import { getFontFamily, type FontWeight } from '@/lib/fonts';
import type { ColorToken } from '@/lib/theme';

// Large variants grow less with the phone's text size, so that a long word still fits on a line.
const VARIANTS = {
  display: { fontSize: 40, lineHeight: 48, letterSpacing: -1, weight: 'extrabold', maxScale: 1.2 },
  title: { fontSize: 28, lineHeight: 35, letterSpacing: -0.6, weight: 'extrabold', maxScale: 1.4 },
  heading: { fontSize: 20, lineHeight: 26, letterSpacing: -0.2, weight: 'bold', maxScale: 1.7 },
  subheading: { fontSize: 16, lineHeight: 22, letterSpacing: 0, weight: 'bold', maxScale: 2 },
  body: { fontSize: 15, lineHeight: 22, letterSpacing: 0, weight: 'medium', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 'medium', maxScale: 2 },
  label: { fontSize: 12, lineHeight: 16, letterSpacing: 0.2, weight: 'bold', maxScale: 2 },
} as const;

const ARABIC_LINE_HEIGHT_RATIO = 1.15;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  weight?: FontWeight;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  weight = VARIANTS[variant].weight,
  className,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const language = useLanguage();
  const isRightToLeft = useIsRightToLeft();
  const { fontSize, lineHeight, letterSpacing, maxScale } = VARIANTS[variant];
  // Arabic letters are taller than Latin ones, and letter spacing breaks their joins.
  const metrics = isRightToLeft
    ? { fontSize, lineHeight: Math.round(lineHeight * ARABIC_LINE_HEIGHT_RATIO) }
    : { fontSize, lineHeight, letterSpacing };
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      // React Native mirrors `left` in a right-to-left layout, so it means "start".
      className={mergeClassNames(!className?.includes('text-') && 'native:text-left', className)}
      style={[
        metrics,
        { color: colors[color], fontFamily: getFontFamily(language, weight) },
        style,
      ]}
      {...props}
    />
  );
}
