import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppBarAction} from '../../components/AppBar';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {WeekSwitcher} from '../../components/WeekSwitcher';
import {formatWeekDates} from '../../domain/plan/formatDates';
import {getWeekStart} from '../../domain/plan/planDates';
import type {WeekPlan} from '../../domain/plan/planEntry';
import {formatWeekText} from '../../domain/sharing/formatWeekText';
import {useLanguage} from '../../i18n/i18n';
import type {TabScreenProps} from '../../navigation/routes';
import {useGetWeekPlanQuery} from '../../redux/endpoints/planEndpoints';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {useToday} from '../../redux/hooks/useToday';
import {shareText} from '../../redux/thunks/deviceThunks';
import {spacing} from '../../styles/tokens';
import {useDisplayedWeek} from './useDisplayedWeek';
import {WeekActions} from './WeekActions';
import {WeekDays} from './WeekDays';

// In dp at the default text size. On a shorter screen, pinned buttons would leave too little room for the days.
const MIN_HEIGHT_FOR_PINNED_ACTIONS = 500;

export const PlannerScreen = (screenProps: TabScreenProps<'Planner'>) => {
  const {navigation} = screenProps;
  const {t} = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const {height, fontScale} = useWindowDimensions();
  const today = useToday();
  const currentWeekStart = getWeekStart(today);
  const weekStart = useDisplayedWeek(screenProps, today);
  const weekQuery = useGetWeekPlanQuery(weekStart);
  // The previous week stays on display for the moment that it takes to read the next.
  const weekPlan = weekQuery.isError ? undefined : weekQuery.data;

  const showWeek = (chosenWeekStart: string) => navigation.setParams({weekStart: chosenWeekStart});
  const shareWeek = (sharedPlan: WeekPlan) => {
    const text = formatWeekText(sharedPlan, {
      language,
      title: t('plan.shared.title', {weekRange: formatWeekDates(sharedPlan.weekStart, today, language)}),
      formatMeal: (slot, dishNames) => t('plan.shared.meal', {slot: t(`mealSlot.${slot}`), dishNames}),
    });
    void dispatch(shareText(text));
  };

  const areActionsPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_ACTIONS;
  const weekActions = weekPlan ? <WeekActions weekPlan={weekPlan} today={today} navigation={navigation} /> : null;

  return (
    <Screen
      title={t('plan.title')}
      actions={
        <>
          {weekStart !== currentWeekStart && (
            <AppBarAction
              icon="calendar-today"
              label={t('plan.backToThisWeek')}
              onPress={() => showWeek(currentWeekStart)}
            />
          )}
          {weekPlan && weekPlan.dishes.length > 0 && (
            <AppBarAction icon="share-variant-outline" label={t('plan.share')} onPress={() => shareWeek(weekPlan)} />
          )}
        </>
      }>
      <View style={styles.switcher}>
        <WeekSwitcher weekStart={weekStart} today={today} dishCount={weekPlan?.dishes.length} onWeekChange={showWeek} />
      </View>
      {areActionsPinned && weekActions}
      {weekPlan ? (
        <WeekDays
          key={`${weekPlan.weekStart} ${today}`}
          weekPlan={weekPlan}
          today={today}
          header={areActionsPinned ? null : weekActions}
          navigation={navigation}
        />
      ) : (
        <QueryPlaceholder query={weekQuery} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  switcher: {padding: spacing.xs},
});
