import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {RecipePicture} from '../../components/RecipePicture';
import {SectionHeader, SectionLink} from '../../components/SectionHeader';
import {Touchable} from '../../components/Touchable';
import {getWeekStart} from '../../domain/plan/planDates';
import {filterBySlot, MEAL_SLOTS, type PlannedDish} from '../../domain/plan/planEntry';
import type {TabScreenProps} from '../../navigation/routes';
import {useGetWeekPlanQuery} from '../../redux/endpoints/planEndpoints';
import {useToday} from '../../redux/hooks/useToday';
import {radii, spacing} from '../../styles/tokens';

// At the default text size. Below it, Lunch and Dinner stack.
const MIN_MEAL_WIDTH = 156;

interface MealCardProps {
  /** Those of one slot. */
  dishes: PlannedDish[];
  onDishPress: (dish: PlannedDish) => void;
}

const MealCard = ({dishes, onDishPress}: MealCardProps) => {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  return (
    <Card style={[styles.meal, {flexBasis: MIN_MEAL_WIDTH * fontScale}]}>
      {dishes.map((dish, dishIndex) => (
        <Touchable
          key={dish.id}
          aria-label={`${t(`mealSlot.${dish.slot}`)}, ${dish.recipe.name}`}
          onPress={() => onDishPress(dish)}
          style={styles.dish}>
          <RecipePicture recipe={dish.recipe} iconSize={24} style={styles.picture} />
          <View style={styles.caption}>
            {dishIndex === 0 && (
              <AppText variant="labelSmall" color="onSurfaceVariant" style={styles.slotName}>
                {t(`mealSlot.${dish.slot}`)}
              </AppText>
            )}
            <AppText variant="titleSmall" numberOfLines={2}>
              {dish.recipe.name}
            </AppText>
          </View>
        </Touchable>
      ))}
    </Card>
  );
};

const EmptyPlanCard = ({onPress}: {onPress: () => void}) => {
  const {t} = useTranslation();
  return (
    <Card>
      <Touchable
        aria-label={`${t('plan.todayEmpty')} ${t('plan.planMeals')}`}
        onPress={onPress}
        style={styles.emptyPlan}>
        <Icon name="calendar-plus" color="primary" />
        <View style={styles.caption}>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {t('plan.todayEmpty')}
          </AppText>
          <AppText variant="titleSmall" color="primary">
            {t('plan.planMeals')}
          </AppText>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
    </Card>
  );
};

export const TodayMeals = ({navigation}: Pick<TabScreenProps<'Home'>, 'navigation'>) => {
  const {t} = useTranslation();
  const today = useToday();
  const weekStart = getWeekStart(today);
  const weekQuery = useGetWeekPlanQuery(weekStart);
  const openWeek = () => navigation.navigate('Planner', {weekStart});

  const renderMeals = (dishes: PlannedDish[]) => {
    const meals = MEAL_SLOTS.map((slot) => ({slot, slotDishes: filterBySlot(dishes, {date: today, slot})})).filter(
      ({slotDishes}) => slotDishes.length > 0,
    );
    if (meals.length === 0) {
      return <EmptyPlanCard onPress={openWeek} />;
    }
    return (
      <View style={styles.meals}>
        {meals.map(({slot, slotDishes}) => (
          <MealCard
            key={slot}
            dishes={slotDishes}
            onDishPress={({recipeId, servings}) => navigation.navigate('Recipe', {recipeId, servings})}
          />
        ))}
      </View>
    );
  };

  return (
    <View>
      <SectionHeader title={t('plan.today')}>
        <SectionLink label={t('plan.title')} onPress={openWeek} />
      </SectionHeader>
      {weekQuery.currentData ? renderMeals(weekQuery.currentData.dishes) : <QueryPlaceholder query={weekQuery} />}
    </View>
  );
};

const styles = StyleSheet.create({
  meals: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  meal: {flexGrow: 1, flexShrink: 1, justifyContent: 'center'},
  dish: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: 6},
  picture: {width: 48, height: 48, borderRadius: radii.control},
  caption: {flex: 1},
  slotName: {textTransform: 'uppercase'},
  emptyPlan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
});
