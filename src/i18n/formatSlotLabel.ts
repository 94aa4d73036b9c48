import {formatDay} from '../domain/plan/formatDates';
import type {DatedSlot} from '../domain/plan/planEntry';
import {getLanguage, i18n} from './i18n';

/** "Déjeuner, lundi 11 janvier". */
export const formatSlotLabel = ({date, slot}: DatedSlot): string =>
  `${i18n.t(`mealSlot.${slot}`)}, ${formatDay(date, getLanguage())}`;
