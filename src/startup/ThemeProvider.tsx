import {StatusBar} from 'expo-status-bar';
import {useEffect, type ReactNode} from 'react';
import {Appearance, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import type {Settings} from '../domain/settings/settings';
import {darkTheme, lightTheme} from '../styles/theme';

interface Props {
  preference: Settings['theme'];
  children: ReactNode;
}

export const ThemeProvider = ({preference, children}: Props) => {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  // For what the system draws: the keyboard, the text menu and the share sheet.
  useEffect(() => Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference), [preference]);
  return (
    <PaperProvider theme={scheme === 'dark' ? darkTheme : lightTheme}>
      {/* The app bar is dark in both themes. */}
      <StatusBar style="light" />
      {children}
    </PaperProvider>
  );
};
