import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {MenuSheet, type MenuItem} from '../../components/MenuSheet';
import {ServingsStepper} from '../../components/ServingsStepper';
import {Sheet} from '../../components/Sheet';
import {SlotPicker} from '../../components/SlotPicker';
import type {DatedSlot, PlannedDish} from '../../domain/plan/planEntry';
import {formatSlotLabel} from '../../i18n/formatSlotLabel';
import {planApi} from '../../redux/endpoints/planEndpoints';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {useWeekBrowser} from '../../redux/hooks/useWeekBrowser';
import {snackbarShown} from '../../redux/slices/snackbarSlice';
import {moveDish, removeDish} from '../../redux/thunks/planThunks';

const {reorderPlanEntries, updatePlanServings} = planApi.endpoints;

interface SheetProps {
  dish: PlannedDish;
  isVisible: boolean;
  onClose: () => void;
}

const ServingsSheet = ({dish, ...sheetProps}: SheetProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [servings, setServings] = useState(dish.servings);
  const saveServings = async () => {
    const {error} = await dispatch(updatePlanServings.initiate({entryId: dish.id, servings}));
    if (!error) {
      sheetProps.onClose();
    }
  };
  return (
    <Sheet
      {...sheetProps}
      title={dish.recipe.name}
      footer={<Button label={t('common.save')} icon="check" onPress={() => void saveServings()} />}>
      <ServingsStepper servings={servings} onChange={setServings} />
    </Sheet>
  );
};

const MoveSheet = ({dish, ...sheetProps}: SheetProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const weekBrowser = useWeekBrowser(dish.date);
  const [isMoving, setIsMoving] = useState(false);
  const moveToSlot = async (destination: DatedSlot) => {
    setIsMoving(true);
    if (await dispatch(moveDish(dish, destination))) {
      sheetProps.onClose();
      dispatch(snackbarShown({message: t('plan.moved', {slotLabel: formatSlotLabel(destination)})}));
    } else {
      setIsMoving(false);
    }
  };
  return (
    <Sheet {...sheetProps} title={t('plan.moveTitle', {recipeName: dish.recipe.name})}>
      <SlotPicker
        {...weekBrowser}
        recipeId={dish.recipeId}
        disabled={isMoving}
        onSelect={(destination) => void moveToSlot(destination)}
      />
    </Sheet>
  );
};

interface Props {
  dish: PlannedDish;
  /** The entries of the dish's slot, in order. */
  slotEntryIds: string[];
}

/** The menu of a planned dish, open from the start, and the sheets to which it leads. */
export const DishSheets = ({dish, slotEntryIds}: Props) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'servings' | 'move' | null>('menu');
  const getSheetProps = (sheet: typeof visibleSheet) => ({
    isVisible: visibleSheet === sheet,
    onClose: () => setVisibleSheet(null),
  });

  const dishIndex = slotEntryIds.indexOf(dish.id);
  const moveToIndex = (index: number) => {
    const entryIds = slotEntryIds.filter((id) => id !== dish.id);
    entryIds.splice(index, 0, dish.id);
    void dispatch(reorderPlanEntries.initiate(entryIds));
  };

  const items: (MenuItem | false)[] = [
    {label: t('plan.changeServings'), icon: 'account-multiple-outline', onPress: () => setVisibleSheet('servings')},
    dishIndex > 0 && {label: t('plan.moveUp'), icon: 'arrow-up', onPress: () => moveToIndex(dishIndex - 1)},
    dishIndex < slotEntryIds.length - 1 && {
      label: t('plan.moveDown'),
      icon: 'arrow-down',
      onPress: () => moveToIndex(dishIndex + 1),
    },
    {label: t('plan.moveToSlot'), icon: 'calendar-arrow-right', onPress: () => setVisibleSheet('move')},
    {
      label: t('plan.remove'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => void dispatch(removeDish(dish)),
    },
  ];

  return (
    <>
      <MenuSheet {...getSheetProps('menu')} title={dish.recipe.name} items={items.filter((item) => item !== false)} />
      <ServingsSheet {...getSheetProps('servings')} dish={dish} />
      <MoveSheet {...getSheetProps('move')} dish={dish} />
    </>
  );
};
