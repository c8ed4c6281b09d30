// One import per weight: a package's index would bundle every weight.
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { Bitter_600SemiBold } from '@expo-google-fonts/bitter/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  BarlowSemiCondensed_600SemiBold,
  Bitter_600SemiBold,
  ...MaterialCommunityIcons.font,
};

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  number: 'BarlowSemiCondensed_600SemiBold',
  classicNumber: 'Bitter_600SemiBold',
} as const;
