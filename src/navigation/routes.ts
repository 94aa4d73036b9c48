import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {CommonActions, type CompositeScreenProps, type NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {RecipeTimer} from '../domain/timer/timer';

export type TabParams = {
  Home: undefined;
  Favorites: undefined;
};

export type StackParams = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** `servings` comes from a plan entry. */
  Recipe: {recipeId: string; servings?: number};
  /** A `stepIndex` equal to the step count is the Done page. */
  Cook: {recipeId: string; servings: number; stepIndex: number};
  Note: {recipeId: string};
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

/** Opens a timer's step, in the Cook screen of its recipe when that one is already in the stack. */
export const createTimerStepAction = ({recipeId, servings, stepIndex}: RecipeTimer) =>
  CommonActions.navigate('Cook', {recipeId, servings, stepIndex} satisfies StackParams['Cook'], {pop: true});
