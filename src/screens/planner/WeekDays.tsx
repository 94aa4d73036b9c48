import {memo, useMemo, useRef, useState, type ReactElement} from 'react';
import {ScrollView, View, type LayoutChangeEvent} from 'react-native';
import {useHasPainted} from '../../components/usePaintedValue';
import {listWeekDates} from '../../domain/plan/planDates';
import {filterBySlot, type PlannedDish, type WeekPlan} from '../../domain/plan/planEntry';
import type {TabScreenProps} from '../../navigation/routes';
import {DayCard} from './DayCard';
import {DishSheets} from './DishSheets';
import type {SlotHandlers} from './SlotSection';

// As many days as fill the screen.
const FIRST_DAY_COUNT = 2;

const MemoizedDayCard = memo(DayCard);

interface Props {
  weekPlan: WeekPlan;
  today: string;
  /** Scrolls with the days. */
  header: ReactElement | null;
  navigation: TabScreenProps<'Planner'>['navigation'];
}

/** The seven days of a week, scrolled at first to today. Mount it again for another week or day. */
export const WeekDays = ({weekPlan: {weekStart, dishes}, today, header, navigation}: Props) => {
  const dates = useMemo(() => listWeekDates(weekStart), [weekStart]);
  const firstDayIndex = Math.max(dates.indexOf(today), 0);
  const hasPainted = useHasPainted();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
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

  // The past days mount above today once it is on screen, and must not push it away.
  const scrollPastEarlierDays = ({nativeEvent}: LayoutChangeEvent) => {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      scrollRef.current?.scrollTo({y: nativeEvent.layout.y + nativeEvent.layout.height, animated: false});
    }
  };

  const renderDay = (date: string) => (
    <MemoizedDayCard key={date} date={date} isToday={date === today} weekDishes={dishes} {...slotHandlers} />
  );

  return (
    <>
      <ScrollView ref={scrollRef} maintainVisibleContentPosition={{minIndexForVisible: 1}}>
        <View collapsable={false}>
          {header}
          {hasPainted && firstDayIndex > 0 && (
            <View onLayout={scrollPastEarlierDays}>{dates.slice(0, firstDayIndex).map(renderDay)}</View>
          )}
        </View>
        {dates.slice(firstDayIndex, hasPainted ? undefined : firstDayIndex + FIRST_DAY_COUNT).map(renderDay)}
      </ScrollView>
      {menu && <DishSheets key={menu.openCount} dish={menu.dish} slotEntryIds={menu.slotEntryIds} />}
    </>
  );
};
