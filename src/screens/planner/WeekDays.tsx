import {FlashList} from '@shopify/flash-list';
import {memo, useMemo, useState, type ReactElement} from 'react';
import {listWeekDates} from '../../domain/plan/planDates';
import {filterBySlot, type PlannedDish, type WeekPlan} from '../../domain/plan/planEntry';
import type {TabScreenProps} from '../../navigation/routes';
import {DayCard} from './DayCard';
import {DishSheets} from './DishSheets';
import type {SlotHandlers} from './SlotSection';

const MemoizedDayCard = memo(DayCard);

interface Props {
  weekPlan: WeekPlan;
  today: string;
  /** Scrolls with the days. */
  header: ReactElement | null;
  navigation: TabScreenProps<'Planner'>['navigation'];
}

/** The seven days of a week, scrolled at first to today. */
export const WeekDays = ({weekPlan: {weekStart, dishes}, today, header, navigation}: Props) => {
  const dates = useMemo(() => listWeekDates(weekStart), [weekStart]);
  const todayIndex = dates.indexOf(today);
  // Outlives the menu, which needs its dish while it closes. `openCount` makes each opening a new menu.
  const [menu, setMenu] = useState<{dish: PlannedDish; slotEntryIds: string[]; openCount: number} | null>(null);

  const slotHandlers = useMemo(
    (): SlotHandlers => ({
      onPickRecipe: (datedSlot) => navigation.navigate('RecipePicker', datedSlot),
      onDishPress: ({recipeId, servings}) => navigation.navigate('Recipe', {recipeId, servings}),
      onMenuPress: (dish) =>
        setMenu((previousMenu) => ({
          dish,
          slotEntryIds: filterBySlot(dishes, dish).map(({id}) => id),
          openCount: (previousMenu?.openCount ?? 0) + 1,
        })),
    }),
    [navigation, dishes],
  );

  return (
    <>
      <FlashList
        key={`${weekStart} ${today}`}
        data={dates}
        keyExtractor={(date) => date}
        // One type a day turns recycling off: a sortable grid holds the measurements of its own rows.
        getItemType={(date) => date}
        initialScrollIndex={todayIndex > 0 ? todayIndex : undefined}
        ListHeaderComponent={header}
        renderItem={({item: date}) => (
          <MemoizedDayCard date={date} isToday={date === today} weekDishes={dishes} {...slotHandlers} />
        )}
      />
      {menu && <DishSheets key={menu.openCount} dish={menu.dish} slotEntryIds={menu.slotEntryIds} />}
    </>
  );
};
