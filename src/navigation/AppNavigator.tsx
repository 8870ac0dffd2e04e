import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MagicLinkDialog } from '../components/account/MagicLinkDialog';
import { BatterySaverDialog } from '../components/battery/BatterySaverDialog';
import { MapModalHost } from '../components/map/MapModalHost';
import { BackgroundPromptDialog } from '../components/settings/BackgroundPromptDialog';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { useTheme } from '../hooks/useTheme';
import { RootStack } from './RootStack';

/** The screens, and what is shown above all of them. */
export function AppNavigator(): ReactElement {
  const { colors, name } = useTheme();
  useKeepAwake();
  const navigationTheme = {
    ...DefaultTheme,
    dark: name !== 'light',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <RootStack />
      <MapModalHost />
      <BackgroundPromptDialog />
      <BatterySaverDialog />
      <MagicLinkDialog />
    </NavigationContainer>
  );
}
