import {StatusBar} from 'expo-status-bar';
import type {ReactNode} from 'react';
import {useColorScheme} from 'react-native';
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
  return (
    <PaperProvider theme={scheme === 'dark' ? darkTheme : lightTheme}>
      {/* The app bar is dark in both themes. */}
      <StatusBar style="light" />
      {children}
    </PaperProvider>
  );
};
