import { useColorScheme } from 'react-native';

import { themes, type Theme } from './themes';

/** Returns the theme for the system's colour scheme. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
}
