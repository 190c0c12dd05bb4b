// Each face is imported by its own path, because a package's index would bundle every weight.
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Fraunces_600SemiBold_Italic } from '@expo-google-fonts/fraunces/600SemiBold_Italic';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { FontSource } from 'expo-font';

import { fonts } from './typography';

export const fontSources: Record<string, FontSource> = {
  [fonts.serif]: Fraunces_600SemiBold,
  [fonts.serifItalic]: Fraunces_600SemiBold_Italic,
  [fonts.sans]: Inter_400Regular,
  [fonts.sansMedium]: Inter_500Medium,
  [fonts.sansSemiBold]: Inter_600SemiBold,
  [fonts.mono]: JetBrainsMono_500Medium,
  [fonts.monoBold]: JetBrainsMono_700Bold,
  ...MaterialCommunityIcons.font,
};
