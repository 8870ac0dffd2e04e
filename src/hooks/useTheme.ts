import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES, type Theme, type ThemeName } from '../styles/theme';

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the current theme's style sheet, built once a theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = new Map<ThemeName, Styles>();

  function getStyleSheet(theme: Theme): Styles {
    const styleSheet = styleSheets.get(theme.name) ?? StyleSheet.create(defineStyles(theme));
    styleSheets.set(theme.name, styleSheet);
    return styleSheet;
  }

  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}
