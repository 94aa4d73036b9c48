import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {MAX_ENTRIES_PER_SLOT, type DatedSlot, type PlannedDish} from '../../domain/plan/planEntry';
import {formatSlotLabel} from '../../i18n/formatSlotLabel';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {showSlotRefusal} from '../../redux/thunks/planThunks';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../styles/tokens';
import {DishRow, type DishHandlers} from './DishRow';
import {SlotEditor} from './SlotEditor';

export interface SlotHandlers extends DishHandlers {
  onPickRecipe: (datedSlot: DatedSlot) => void;
}

interface Props extends SlotHandlers {
  datedSlot: DatedSlot;
  dishes: PlannedDish[];
}

export const SlotSection = ({datedSlot, dishes, onPickRecipe, ...dishHandlers}: Props) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isEditing, setIsEditing] = useState(false);
  const addLabel = t('plan.addDishLabel', {slotLabel: formatSlotLabel(datedSlot)});
  const isFull = dishes.length >= MAX_ENTRIES_PER_SLOT;
  const slotName = (
    <AppText variant="labelSmall" color="onSurfaceVariant" style={styles.slotName}>
      {t(`mealSlot.${datedSlot.slot}`)}
    </AppText>
  );

  if (dishes.length === 0) {
    return (
      <View style={styles.emptySlot}>
        {slotName}
        <Button
          variant="outlined"
          icon="plus"
          label={t('plan.addDish')}
          accessibilityLabel={addLabel}
          onPress={() => {
            setIsEditing(false);
            onPickRecipe(datedSlot);
          }}
          style={styles.addButton}
        />
      </View>
    );
  }
  if (isEditing) {
    return (
      <View>
        <Touchable aria-label={t('plan.finishEditing')} onPress={() => setIsEditing(false)} style={styles.header}>
          {slotName}
          <AppText variant="labelLarge" color="primary">
            {t('plan.finishEditing')}
          </AppText>
        </Touchable>
        <SlotEditor dishes={dishes} />
      </View>
    );
  }
  return (
    <View>
      <Touchable
        aria-label={addLabel}
        onPress={() => (isFull ? dispatch(showSlotRefusal('slotFull')) : onPickRecipe(datedSlot))}
        style={styles.header}>
        {slotName}
        {isFull ? (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {t('plan.slotStatus.slotFull')}
          </AppText>
        ) : (
          <Icon name="plus" color="primary" />
        )}
      </Touchable>
      {dishes.map((dish) => (
        <DishRow key={dish.id} dish={dish} onLongPress={() => setIsEditing(true)} {...dishHandlers} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  slotName: {textTransform: 'uppercase', letterSpacing: 0.5},
  emptySlot: {gap: 6, paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs},
  addButton: {borderStyle: 'dashed', borderRadius: radii.control},
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    borderRadius: radii.thumbnail,
  },
});
