import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';

export const fontAssets = {
  IBMPlexSansArabic_500Medium,
  IBMPlexSansArabic_700Bold,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
};

export type FontWeight = 'medium' | 'semibold' | 'bold' | 'extrabold';

type FontFamilies = Record<FontWeight, keyof typeof fontAssets>;

const LATIN_FAMILIES: FontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
};

const ARABIC_FAMILIES: FontFamilies = {
  medium: 'IBMPlexSansArabic_500Medium',
  semibold: 'IBMPlexSansArabic_700Bold',
  bold: 'IBMPlexSansArabic_700Bold',
  extrabold: 'IBMPlexSansArabic_700Bold',
};

export function getFontFamily(language: string, weight: FontWeight): string {
  return (language === 'ar' ? ARABIC_FAMILIES : LATIN_FAMILIES)[weight];
}
