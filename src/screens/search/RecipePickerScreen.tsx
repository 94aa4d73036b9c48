import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {formatWeekdayAbbreviation, getDayOfMonth} from '../../domain/plan/formatDates';
import {useLanguage} from '../../i18n/i18n';
import type {StackScreenProps} from '../../navigation/routes';
import {useAddToPlan} from '../../redux/hooks/useAddToPlan';
import {RecipeSearch} from './RecipeSearch';

export const RecipePickerScreen = ({navigation, route}: StackScreenProps<'RecipePicker'>) => {
  const {date, slot} = route.params;
  const {t} = useTranslation();
  const language = useLanguage();
  const addToPlan = useAddToPlan();

  const pickRecipe = useCallback(
    (recipeId: string) => {
      // Cards still take taps during the closing transition.
      if (!navigation.isFocused()) {
        return;
      }
      void addToPlan({recipeId, date, slot}).then((isAdded) => {
        // The user may have left during the write.
        if (isAdded && navigation.isFocused()) {
          navigation.goBack();
        }
      });
    },
    [addToPlan, date, navigation, slot],
  );

  return (
    <Screen
      title={t('search.pickerTitle', {
        slot: t(`mealSlot.${slot}`),
        day: `${formatWeekdayAbbreviation(date, language)} ${getDayOfMonth(date)}`,
      })}
      onClose={navigation.goBack}
      keyboardBehavior="resize">
      <RecipeSearch onRecipePress={pickRecipe} />
    </Screen>
  );
};
