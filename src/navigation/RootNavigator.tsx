import {DefaultTheme, NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {hide as hideSplashScreen} from 'expo-splash-screen';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {RecipeTimer} from '../domain/timer/timer';
import {useAppDispatch} from '../redux/hooks/storeHooks';
import {subscribeToTimerNotificationTaps} from '../redux/thunks/timerThunks';
import {CookScreen} from '../screens/cook/CookScreen';
import {NoteScreen} from '../screens/note/NoteScreen';
import {GlobalSnackbar} from '../screens/overlays/GlobalSnackbar';
import {TimerAlert} from '../screens/overlays/TimerAlert';
import {RecipeScreen} from '../screens/recipe/RecipeScreen';
import {WelcomeScreen} from '../screens/welcome/WelcomeScreen';
import {useAppTheme} from '../styles/theme';
import {createTimerStepAction, type StackParams} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

const useNavigationTheme = () => {
  const {dark, colors} = useAppTheme();
  return useMemo(
    () => ({...DefaultTheme, dark, colors: {...DefaultTheme.colors, background: colors.background}}),
    [dark, colors],
  );
};

export const RootNavigator = ({isFirstLaunch}: {isFirstLaunch: boolean}) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [isReady, setIsReady] = useState(false);

  const openTimerStep = useCallback(
    (timer: RecipeTimer) => navigationRef.dispatch(createTimerStepAction(timer)),
    [navigationRef],
  );

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
      return dispatch(subscribeToTimerNotificationTaps(openTimerStep));
    }
  }, [dispatch, isReady, openTimerStep]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      documentTitle={{formatter: () => t('app.name')}}
      onReady={() => setIsReady(true)}>
      {/* Each screen draws the shared app bar itself, through Screen. */}
      <Stack.Navigator initialRouteName={isFirstLaunch ? 'Welcome' : 'Tabs'} screenOptions={{headerShown: false}}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Recipe" component={RecipeScreen} />
        <Stack.Screen
          name="Cook"
          component={CookScreen}
          getId={({params}) => params.recipeId}
          // The swipe back of iOS would compete with the swipe between steps.
          options={{gestureEnabled: false}}
        />
        <Stack.Screen name="Note" component={NoteScreen} />
      </Stack.Navigator>
      <TimerAlert onOpenStep={openTimerStep} />
      <GlobalSnackbar />
    </NavigationContainer>
  );
};
