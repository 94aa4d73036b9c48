import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {CommonActions, type CompositeScreenProps, type NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {MealSlot} from '../domain/plan/planEntry';
import type {Category} from '../domain/recipe/recipe';
import type {RecipeTimer} from '../domain/timer/timer';

export type TabParams = {
  Home: undefined;
  /** `category` replaces the current search with that category's recipes. */
  Search: {category?: Category} | undefined;
  Favorites: undefined;
  /** `weekStart` is the Monday of a week to show. */
  Planner: {weekStart?: string} | undefined;
  MyRecipes: undefined;
};

export type StackParams = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** `servings` comes from a plan entry. */
  Recipe: {recipeId: string; servings?: number};
  /** A `stepIndex` equal to the step count is the Done page. `checkedIndexes` are ingredients already checked. */
  Cook: {recipeId: string; servings: number; stepIndex: number; checkedIndexes?: number[]};
  Note: {recipeId: string};
  RecipePicker: {date: string; slot: MealSlot};
  WeekProposal: {weekStart: string};
  ShoppingList: {weekStart: string};
  /** The id of a draft, of an own recipe, or of neither for a new recipe. */
  RecipeEditor: {recipeId: string};
  PasteRecipe: undefined;
  OnlineSearch: undefined;
  Settings: undefined;
  About: undefined;
  Backup: undefined;
  Restore: undefined;
};

export type StackRoute = {[Name in keyof StackParams]: {name: Name; params?: StackParams[Name]}}[keyof StackParams];

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

/** Opens a timer's step, in the Cook screen of its recipe when that one is already in the stack. */
export const createTimerStepAction = ({recipeId, servings, stepIndex}: RecipeTimer) =>
  CommonActions.navigate('Cook', {recipeId, servings, stepIndex} satisfies StackParams['Cook'], {pop: true});
