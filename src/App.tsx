import './i18n/i18n';
import {preventAutoHideAsync} from 'expo-splash-screen';
import {useCallback, useEffect} from 'react';
import {AppState, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {OverlayProvider} from './components/overlays';
import {FileUriContext} from './components/RecipePicture';
import {RootNavigator} from './navigation/RootNavigator';
import {useAppDispatch, useSetting} from './redux/hooks/storeHooks';
import type {Services} from './redux/services';
import {appBackgrounded, appForegrounded} from './redux/slices/appStateSlice';
import {ErrorBoundary} from './startup/ErrorBoundary';
import {DatabaseFailureScreen} from './startup/FailureScreen';
import type {Session} from './startup/startSession';
import {ThemeProvider} from './startup/ThemeProvider';
import {useSession} from './startup/useSession';

// The navigator, or a failure screen, hides it once there is something to show.
void preventAutoHideAsync();

const AppContent = ({initialRoutes}: Pick<Session, 'initialRoutes'>) => {
  const dispatch = useAppDispatch();
  const themePreference = useSetting('theme');
  useEffect(() => {
    // On iOS, "inactive" is a system prompt or the app switcher over an app that is still on screen.
    const subscription = AppState.addEventListener('change', (appState) =>
      dispatch(appState === 'background' ? appBackgrounded() : appForegrounded()),
    );
    return () => subscription.remove();
  }, [dispatch]);

  return (
    <OverlayProvider>
      <ThemeProvider preference={themePreference}>
        <RootNavigator initialRoutes={initialRoutes} />
      </ThemeProvider>
    </OverlayProvider>
  );
};

const AppSession = ({services}: {services: Services}) => {
  const {state, retry} = useSession(services);
  const getFileUri = useCallback((path: string) => services.files.getUri(path), [services]);
  switch (state.status) {
    case 'starting':
      return null;
    case 'failed':
      return <DatabaseFailureScreen error={state.error} onRetry={retry} />;
    case 'ready':
      return (
        <StoreProvider store={state.session.store}>
          <FileUriContext value={getFileUri}>
            <AppContent initialRoutes={state.session.initialRoutes} />
          </FileUriContext>
        </StoreProvider>
      );
  }
};

export const App = ({services}: {services: Services}) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <ErrorBoundary>
          <AppSession services={services} />
        </ErrorBoundary>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: {flex: 1},
});
