import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import flags from '@/assets/data/flags.json';
import { brandColors } from '@/theme.config';

const shapesByIsoCode: Partial<Record<string, string>> = flags;

type FlagProps = {
  /** Upper-case ISO 3166-1 alpha-2 code, `XK` or `EU`. Any other value draws a neutral flag. */
  isoCode: string;
  size: number;
};

export const Flag = memo(function Flag({ isoCode, size }: FlagProps) {
  const shapes = shapesByIsoCode[isoCode] ?? flags.XX;
  const circleStyle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.clip, circleStyle]}>
      <SvgXml xml={`<svg viewBox="0 0 512 512">${shapes}</svg>`} width={size} height={size} />
      <View style={[styles.ring, circleStyle]} />
    </View>
  );
});

const styles = StyleSheet.create({
  // A rounded view clips on the GPU; an SVG mask needs offscreen bitmaps for every list row.
  clip: { overflow: 'hidden' },
  // Separates a white flag from a white surface.
  ring: { position: 'absolute', borderWidth: 1, borderColor: brandColors.deepNavy, opacity: 0.1 },
});
