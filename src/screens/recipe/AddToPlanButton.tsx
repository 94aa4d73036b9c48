import {useState, type ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {SlotPicker} from '../../components/SlotPicker';
import {getWeekStart} from '../../domain/plan/planDates';
import type {DatedSlot} from '../../domain/plan/planEntry';
import type {RecipeSummary} from '../../domain/recipe/recipe';
import {formatSlotLabel} from '../../i18n/formatSlotLabel';
import type {StackScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {useAddToPlan} from '../../redux/hooks/useAddToPlan';
import {useWeekBrowser} from '../../redux/hooks/useWeekBrowser';
import {snackbarShown} from '../../redux/slices/snackbarSlice';

// On a narrower screen the icon would push the footer onto two rows.
const MIN_WIDTH_FOR_ICON = 360;

// A component of its own, so that the plan is read only once the sheet opens.
const UpcomingSlots = (props: Pick<ComponentProps<typeof SlotPicker>, 'recipeId' | 'disabled' | 'onSelect'>) => (
  <SlotPicker {...useWeekBrowser()} {...props} />
);

interface Props {
  recipe: RecipeSummary;
  servings: number;
  navigation: StackScreenProps<'Recipe'>['navigation'];
}

export const AddToPlanButton = ({recipe, servings, navigation}: Props) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {width} = useWindowDimensions();
  const addToPlan = useAddToPlan();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const addToSlot = async (datedSlot: DatedSlot) => {
    if (!(await addToPlan({recipeId: recipe.id, servings, ...datedSlot}))) {
      return;
    }
    setIsSheetVisible(false);
    const openWeek = () =>
      navigation.navigate('Tabs', {screen: 'Planner', params: {weekStart: getWeekStart(datedSlot.date)}}, {pop: true});
    dispatch(
      snackbarShown({
        message: t('plan.added', {slotLabel: formatSlotLabel(datedSlot)}),
        action: {label: t('plan.viewWeek'), onPress: openWeek},
      }),
    );
  };

  return (
    <>
      <Button
        variant="outlined"
        icon={width >= MIN_WIDTH_FOR_ICON ? 'calendar-plus' : undefined}
        label={t('recipe.addToPlan')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      />
      <Sheet
        title={`${t('recipe.addToPlan')} · ${t('servings.count', {count: servings})}`}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}>
        <UpcomingSlots
          recipeId={recipe.id}
          disabled={!isSheetVisible}
          onSelect={(datedSlot) => void addToSlot(datedSlot)}
        />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  button: {flexGrow: 1},
});
