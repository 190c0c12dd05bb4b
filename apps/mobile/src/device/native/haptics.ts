import * as ExpoHaptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../types';

const iosHaptics: Haptics = {
  playSelection: () => void ExpoHaptics.selectionAsync(),
  playImpact: () => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Heavy),
};

// Unlike the calls above, these need no VIBRATE permission on Android.
const androidHaptics: Haptics = {
  playSelection: () =>
    void ExpoHaptics.performAndroidHapticsAsync(ExpoHaptics.AndroidHaptics.Clock_Tick),
  playImpact: () =>
    void ExpoHaptics.performAndroidHapticsAsync(ExpoHaptics.AndroidHaptics.Long_Press),
};

export const haptics = Platform.OS === 'android' ? androidHaptics : iosHaptics;
