import {useState} from 'react';
import Sortable, {type SortableGridDragEndParams} from 'react-native-sortables';
import type {PlannedDish} from '../../domain/plan/planEntry';
import {planApi} from '../../redux/endpoints/planEndpoints';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {MOTION_DURATION_MS} from '../../styles/tokens';
import {DishRow} from './DishRow';

const DRAG_ACTIVATION_DELAY_MS = 400;
const DRAGGED_ROW_SCALE = 1.03;

// The grid handles the long press. A row without this handler would take its release for a tap.
const ignoreLongPress = () => undefined;

export interface DishHandlers {
  onDishPress: (dish: PlannedDish) => void;
  onMenuPress: (dish: PlannedDish) => void;
}

/** The dishes of one slot. A long press drags a dish; if the dish does not move, it opens the menu. */
export const SlotDishes = ({dishes, onDishPress, onMenuPress}: DishHandlers & {dishes: PlannedDish[]}) => {
  const dispatch = useAppDispatch();
  // The grid keeps a dragged order of its own, which only a new grid forgets.
  const [failureCount, setFailureCount] = useState(0);

  const finishDrag = async ({data, fromIndex, toIndex}: SortableGridDragEndParams<PlannedDish>) => {
    const draggedDish = data[toIndex];
    if (fromIndex === toIndex && draggedDish) {
      onMenuPress(draggedDish);
      return;
    }
    const {error} = await dispatch(planApi.endpoints.reorderPlanEntries.initiate(data.map(({id}) => id)));
    if (error) {
      setFailureCount((count) => count + 1);
    }
  };

  // The grid is costly to mount, and a single dish has no order.
  if (dishes.length < 2) {
    return dishes.map((dish) => (
      <DishRow key={dish.id} dish={dish} onPress={onDishPress} onLongPress={onMenuPress} onMenuPress={onMenuPress} />
    ));
  }
  return (
    <Sortable.Grid
      key={failureCount}
      columns={1}
      data={dishes}
      renderItem={({item}) => (
        <DishRow dish={item} onPress={onDishPress} onLongPress={ignoreLongPress} onMenuPress={onMenuPress} />
      )}
      onDragEnd={(drag) => void finishDrag(drag)}
      dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
      activationAnimationDuration={MOTION_DURATION_MS}
      dropAnimationDuration={MOTION_DURATION_MS}
      activeItemScale={DRAGGED_ROW_SCALE}
      // Snapping would shift the row under a finger that is only holding it.
      enableActiveItemSnap={false}
      overDrag="none"
      itemEntering={null}
      itemExiting={null}
      hapticsEnabled
    />
  );
};
