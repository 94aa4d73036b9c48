import type {Language} from '../language/language';
import {formatDay} from '../plan/formatDates';
import {listWeekDates} from '../plan/planDates';
import {filterBySlot, MEAL_SLOTS, type MealSlot, type WeekPlan} from '../plan/planEntry';
import {capitalizeText} from '../text/capitalizeText';
import {formatSectionsText} from './formatSectionsText';

interface WeekTextOptions {
  language: Language;
  title: string;
  formatMeal: (slot: MealSlot, dishNames: string) => string;
}

/** The message that shares a week: its planned days, with a line for each meal. */
export const formatWeekText = (
  {weekStart, dishes}: Pick<WeekPlan, 'weekStart' | 'dishes'>,
  {language, title, formatMeal}: WeekTextOptions,
): string =>
  formatSectionsText(
    title,
    listWeekDates(weekStart).map((date) => ({
      heading: capitalizeText(formatDay(date, language)),
      lines: MEAL_SLOTS.flatMap((slot) => {
        const dishNames = filterBySlot(dishes, {date, slot}).map(({recipe}) => recipe.name);
        return dishNames.length > 0 ? [formatMeal(slot, dishNames.join(' + '))] : [];
      }),
    })),
    language,
  );
