import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatWeekdayAbbreviation, getDayOfMonth} from '../domain/plan/formatDates';
import {listWeekDates} from '../domain/plan/planDates';
import {
  filterBySlot,
  findSlotRefusal,
  MEAL_SLOTS,
  type DatedSlot,
  type PlannedDish,
  type WeekPlan,
} from '../domain/plan/planEntry';
import {capitalizeText} from '../domain/text/capitalizeText';
import {formatSlotLabel} from '../i18n/formatSlotLabel';
import {useLanguage} from '../i18n/i18n';
import {useAppTheme} from '../styles/theme';
import {MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing} from '../styles/tokens';
import {AppText, type ColorRole} from './AppText';
import {QueryPlaceholder} from './QueryPlaceholder';
import {Touchable} from './Touchable';
import {WeekSwitcher} from './WeekSwitcher';

interface SelectionProps {
  recipeId: string;
  today: string;
  disabled: boolean;
  /** Also called for a slot that cannot take the recipe, so that the user learns why. */
  onSelect: (datedSlot: DatedSlot) => void;
}

type Appearance = 'available' | 'past' | 'unavailable';

const APPEARANCE_COLORS: Record<Appearance, Record<'container' | 'border' | 'title', ColorRole>> = {
  available: {container: 'surface', border: 'outline', title: 'primary'},
  past: {container: 'background', border: 'outlineVariant', title: 'onSurfaceVariant'},
  unavailable: {container: 'surfaceVariant', border: 'surfaceVariant', title: 'onSurfaceVariant'},
};

interface SlotButtonProps extends SelectionProps {
  datedSlot: DatedSlot;
  dishes: PlannedDish[];
}

const SlotButton = ({datedSlot, dishes, recipeId, today, disabled, onSelect}: SlotButtonProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const refusal = findSlotRefusal(dishes, recipeId);
  const contentText = dishes.map(({recipe}) => recipe.name).join(', ') || t('plan.slotStatus.empty');
  const statusText = refusal ? t(`plan.slotStatus.${refusal}`) : contentText;
  const openAppearance = datedSlot.date < today ? 'past' : 'available';
  const {container, border, title} = APPEARANCE_COLORS[refusal ? 'unavailable' : openAppearance];
  return (
    <Touchable
      aria-label={`${formatSlotLabel(datedSlot)}, ${statusText}`}
      disabled={disabled}
      onPress={() => onSelect(datedSlot)}
      style={[styles.slot, {backgroundColor: colors[container], borderColor: colors[border]}]}>
      <AppText maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} variant="labelMedium" color={title}>
        {t(`mealSlot.${datedSlot.slot}`)}
      </AppText>
      <AppText
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        variant="bodySmall"
        color="onSurfaceVariant"
        numberOfLines={refusal ? undefined : 1}>
        {statusText}
      </AppText>
    </Touchable>
  );
};

interface Props extends SelectionProps {
  weekStart: string;
  onWeekChange: (weekStart: string) => void;
  /** Until `weekStart` is read, `data` is the week shown before. */
  weekQuery: {data?: WeekPlan; isError: boolean; refetch: () => unknown};
}

/** The fourteen slots of a week, one of which receives a recipe. */
export const SlotPicker = ({weekStart, onWeekChange, weekQuery, ...selectionProps}: Props) => {
  const language = useLanguage();
  const {today} = selectionProps;
  const weekPlan = weekQuery.data;
  if (!weekPlan || weekQuery.isError) {
    return <QueryPlaceholder query={weekQuery} />;
  }
  return (
    <View style={styles.picker}>
      <WeekSwitcher
        weekStart={weekStart}
        today={today}
        dishCount={weekPlan.dishes.length}
        onWeekChange={onWeekChange}
      />
      {listWeekDates(weekPlan.weekStart).map((date) => (
        <View key={date} style={styles.day}>
          <View aria-hidden style={styles.date}>
            <AppText
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              variant="labelMedium"
              color={date === today ? 'primary' : 'onSurfaceVariant'}>
              {capitalizeText(formatWeekdayAbbreviation(date, language))}
            </AppText>
            <AppText
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              variant="titleMedium"
              color={date === today ? 'primary' : 'onSurface'}>
              {getDayOfMonth(date)}
            </AppText>
          </View>
          {MEAL_SLOTS.map((slot) => (
            <SlotButton
              key={slot}
              datedSlot={{date, slot}}
              dishes={filterBySlot(weekPlan.dishes, {date, slot})}
              {...selectionProps}
            />
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  picker: {gap: spacing.sm},
  day: {flexDirection: 'row', gap: spacing.sm},
  date: {minWidth: 40, alignItems: 'center', justifyContent: 'center'},
  slot: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
