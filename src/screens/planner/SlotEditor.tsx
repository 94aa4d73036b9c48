import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Sortable from 'react-native-sortables';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import type {PlannedDish} from '../../domain/plan/planEntry';
import {planApi} from '../../redux/endpoints/planEndpoints';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {removeDish} from '../../redux/thunks/planThunks';
import {useAppTheme} from '../../styles/theme';
import {MIN_TOUCH_SIZE, MOTION_DURATION_MS, radii, spacing} from '../../styles/tokens';
import {DishSummary} from './DishRow';

const DRAGGED_ROW_SCALE = 1.03;

const EditableRow = ({dish, hasHandle}: {dish: PlannedDish; hasHandle: boolean}) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const dispatch = useAppDispatch();
  return (
    // Opaque, since a dragged row passes over the others.
    <View style={[styles.row, !hasHandle && styles.rowWithoutHandle, {backgroundColor: colors.surfaceVariant}]}>
      {hasHandle && (
        <Sortable.Handle>
          <View testID="drag-handle" style={styles.handle}>
            <Icon name="drag-vertical" />
          </View>
        </Sortable.Handle>
      )}
      <DishSummary dish={dish} />
      <IconButton
        icon="trash-can-outline"
        color="error"
        label={t('plan.removeLabel', {recipeName: dish.recipe.name})}
        onPress={() => void dispatch(removeDish(dish))}
      />
    </View>
  );
};

/** A slot after a long press: drag to reorder, or remove. The sortable grid is too costly to mount for every slot. */
export const SlotEditor = ({dishes}: {dishes: PlannedDish[]}) => {
  const dispatch = useAppDispatch();
  // The grid keeps a dragged order of its own, which only a new grid forgets.
  const [failureCount, setFailureCount] = useState(0);

  const saveOrder = async (orderedDishes: PlannedDish[]) => {
    const {error} = await dispatch(planApi.endpoints.reorderPlanEntries.initiate(orderedDishes.map(({id}) => id)));
    if (error) {
      setFailureCount((count) => count + 1);
    }
  };

  return (
    <View style={styles.editor}>
      <Sortable.Grid
        key={failureCount}
        columns={1}
        rowGap={spacing.xs}
        data={dishes}
        renderItem={({item}) => <EditableRow dish={item} hasHandle={dishes.length > 1} />}
        onDragEnd={({data}) => void saveOrder(data)}
        customHandle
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
    </View>
  );
};

const styles = StyleSheet.create({
  editor: {paddingHorizontal: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', borderRadius: radii.thumbnail},
  rowWithoutHandle: {paddingLeft: spacing.xs},
  handle: {width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center'},
});
