import { StyleSheet } from 'react-native';

import { themes, type Theme } from './themes';
import { useTheme } from './useTheme';

/** Builds one style sheet per theme, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(themes.light)),
    dark: StyleSheet.create(defineStyles(themes.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
