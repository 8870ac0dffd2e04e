import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { ThemeContext } from '../../hooks/useTheme';
import { THEMES } from '../../styles/theme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const setting = useAppStore('settings', ({ settings }) =>
    settings.nightMode ? 'night' : settings.theme,
  );
  const theme = THEMES[setting === 'system' ? systemTheme : setting];
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.name === 'light' ? 'dark-content' : 'light-content'} />
      {children}
    </ThemeContext>
  );
}
