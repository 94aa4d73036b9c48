import {DefaultTheme, NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {hide as hideSplashScreen} from 'expo-splash-screen';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {UnderOverlays} from '../components/overlays';
import type {RecipeTimer} from '../domain/timer/timer';
import {useAppDispatch} from '../redux/hooks/storeHooks';
import {subscribeToTimerNotificationTaps} from '../redux/thunks/timerThunks';
import {BackupScreen} from '../screens/backup/BackupScreen';
import {RestoreScreen} from '../screens/backup/RestoreScreen';
import {CookScreen} from '../screens/cook/CookScreen';
import {RecipeEditorScreen} from '../screens/editor/RecipeEditorScreen';
import {NoteScreen} from '../screens/note/NoteScreen';
import {OnlineSearchScreen} from '../screens/onlineSearch/OnlineSearchScreen';
import {SnackbarHost} from '../screens/overlays/SnackbarHost';
import {TimerAlert} from '../screens/overlays/TimerAlert';
import {PasteRecipeScreen} from '../screens/paste/PasteRecipeScreen';
import {WeekProposalScreen} from '../screens/planner/WeekProposalScreen';
import {RecipeScreen} from '../screens/recipe/RecipeScreen';
import {RecipePickerScreen} from '../screens/search/RecipePickerScreen';
import {AboutScreen} from '../screens/settings/AboutScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {ShoppingListScreen} from '../screens/shopping/ShoppingListScreen';
import {WelcomeScreen} from '../screens/welcome/WelcomeScreen';
import {useAppTheme} from '../styles/theme';
import {createTimerStepAction, type StackParams, type StackRoute} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

const useNavigationTheme = () => {
  const {dark, colors} = useAppTheme();
  return useMemo(
    () => ({...DefaultTheme, dark, colors: {...DefaultTheme.colors, background: colors.background}}),
    [dark, colors],
  );
};

export const RootNavigator = ({initialRoutes}: {initialRoutes: StackRoute[]}) => {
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
      initialState={{routes: initialRoutes}}
      theme={useNavigationTheme()}
      documentTitle={{formatter: () => t('app.name')}}
      onReady={() => setIsReady(true)}>
      <UnderOverlays>
        {/* Each screen draws the shared app bar itself, through Screen. */}
        <Stack.Navigator screenOptions={{headerShown: false}}>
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
          <Stack.Screen name="RecipePicker" component={RecipePickerScreen} />
          <Stack.Screen name="WeekProposal" component={WeekProposalScreen} />
          <Stack.Screen name="ShoppingList" component={ShoppingListScreen} />
          <Stack.Screen name="RecipeEditor" component={RecipeEditorScreen} />
          <Stack.Screen name="PasteRecipe" component={PasteRecipeScreen} />
          <Stack.Screen name="OnlineSearch" component={OnlineSearchScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
        </Stack.Navigator>
      </UnderOverlays>
      <TimerAlert onOpenStep={openTimerStep} />
      <SnackbarHost />
    </NavigationContainer>
  );
};
