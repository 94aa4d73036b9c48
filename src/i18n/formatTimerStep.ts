import type {RecipeTimer} from '../domain/timer/timer';
import {i18n} from './i18n';

/** "Gboma dessi, étape 2". */
export const formatTimerStep = ({recipeName, stepIndex}: RecipeTimer): string =>
  i18n.t('timer.step', {recipeName, stepNumber: stepIndex + 1});
