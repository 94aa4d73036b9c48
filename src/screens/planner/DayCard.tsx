import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {formatDay, formatWeekday, getDayOfMonth} from '../../domain/plan/formatDates';
import {filterBySlot, MEAL_SLOTS, type PlannedDish} from '../../domain/plan/planEntry';
import {capitalizeText} from '../../domain/text/capitalizeText';
import {useLanguage} from '../../i18n/i18n';
import {useAppTheme} from '../../styles/theme';
import {radii, spacing} from '../../styles/tokens';
import {SlotSection, type SlotHandlers} from './SlotSection';

interface Props extends SlotHandlers {
  date: string;
  isToday: boolean;
  weekDishes: PlannedDish[];
}

export const DayCard = ({date, isToday, weekDishes, ...slotHandlers}: Props) => {
  const {t} = useTranslation();
  const language = useLanguage();
  const {colors} = useAppTheme();
  const dayText = formatDay(date, language);
  return (
    <Card style={[styles.card, isToday && [styles.todayCard, {borderColor: colors.primary}]]}>
      <View
        accessible
        role="heading"
        aria-label={isToday ? `${t('plan.today')}, ${dayText}` : dayText}
        style={styles.header}>
        <View style={[styles.dayNumber, {backgroundColor: isToday ? colors.primary : colors.surfaceVariant}]}>
          <AppText variant="titleMedium" color={isToday ? 'onPrimary' : 'onSurface'}>
            {getDayOfMonth(date)}
          </AppText>
        </View>
        <AppText variant="titleMedium" style={styles.weekday}>
          {capitalizeText(formatWeekday(date, language))}
        </AppText>
        {isToday && (
          <View style={[styles.todayBadge, {backgroundColor: colors.primary}]}>
            <AppText variant="labelSmall" color="onPrimary">
              {t('plan.today')}
            </AppText>
          </View>
        )}
      </View>
      {MEAL_SLOTS.map((slot) => (
        <SlotSection
          key={slot}
          datedSlot={{date, slot}}
          dishes={filterBySlot(weekDishes, {date, slot})}
          {...slotHandlers}
        />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {marginHorizontal: spacing.lg, marginBottom: spacing.md, padding: 1, paddingBottom: spacing.sm + 1},
  // The wider border takes the place of the padding, so that rows line up from one card to the next.
  todayCard: {borderWidth: 2, padding: 0, paddingBottom: spacing.sm},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
  },
  dayNumber: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
  },
  weekday: {flexGrow: 1},
  todayBadge: {paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.round},
});
