import Feather from '@expo/vector-icons/Feather';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';

import type { FontWeight } from '@/constants/theme';

type FontFamily = `${'Inter' | 'PlexArabic'}${FontWeight}`;

const FONT_FILES: Record<FontFamily, number> = {
  Inter400: Inter_400Regular,
  Inter500: Inter_500Medium,
  Inter600: Inter_600SemiBold,
  Inter700: Inter_700Bold,
  PlexArabic400: IBMPlexSansArabic_400Regular,
  PlexArabic500: IBMPlexSansArabic_500Medium,
  PlexArabic600: IBMPlexSansArabic_600SemiBold,
  PlexArabic700: IBMPlexSansArabic_700Bold,
};

export function loadFonts(): Promise<void> {
  return loadAsync({ ...FONT_FILES, ...Feather.font });
}

export function getFontFamily(weight: FontWeight, isArabic: boolean): FontFamily {
  return `${isArabic ? 'PlexArabic' : 'Inter'}${weight}`;
}
