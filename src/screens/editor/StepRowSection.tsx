import {useCallback, useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import Sortable, {type SortableGridRenderItem} from 'react-native-sortables';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {MenuSheet, type MenuItem} from '../../components/MenuSheet';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/tokens';
import {useEditorStore} from './editorContext';
import {EditorError} from './EditorError';
import {RowInput} from './EditorInput';
import {PageScrollContext} from './EditorPage';
import {RowSection} from './RowSection';
import {useRowActions} from './useRowActions';

interface StepPosition {
  rowId: string;
  index: number;
}

const StepFields = ({rowId, index, onOpenMenu}: StepPosition & {onOpenMenu: (step: StepPosition) => void}) => {
  const {t} = useTranslation();
  const {getState} = useEditorStore();
  const row = {listName: 'steps', rowId} as const;
  const rowNumber = index + 1;
  return (
    <View style={styles.row}>
      <Sortable.Handle style={styles.handle}>
        <Icon name="drag-vertical" />
      </Sortable.Handle>
      <View style={styles.inputs}>
        <RowInput
          row={row}
          fieldName="text"
          label={t('editor.steps.text', {rowNumber})}
          multiline
          scrollEnabled={false}
          autoFocus={getState().addedRowId === rowId}
        />
        <EditorError fieldKey={`${rowId}.text`} />
        <View style={styles.timerRow}>
          <RowInput
            row={row}
            fieldName="timerMin"
            label={t('editor.steps.timer')}
            aria-label={t('editor.steps.timerLabel', {rowNumber})}
            isMinutes
            flex={{basis: 128, grow: 0}}
          />
          <IconButton
            icon="dots-vertical"
            label={t('editor.steps.menu', {rowNumber})}
            onPress={() => onOpenMenu({rowId, index})}
          />
        </View>
        <EditorError fieldKey={`${rowId}.timerMin`} />
      </View>
    </View>
  );
};

const getRowKey = (rowId: string) => rowId;

export const StepRowSection = () => {
  const {t} = useTranslation();
  const {actions, getState} = useEditorStore();
  const {removeRow} = useRowActions('steps');
  const {scrollableRef} = useContext(PageScrollContext);
  // The items stay through the sheet's closing animation.
  const [menu, setMenu] = useState({rowId: '', index: 0, stepCount: 0, isVisible: false});

  const renderStep = useCallback<SortableGridRenderItem<string>>(
    ({item, index}) => (
      <StepFields
        rowId={item}
        index={index}
        onOpenMenu={(step) => setMenu({...step, stepCount: getState().content.form.steps.length, isVisible: true})}
      />
    ),
    [getState],
  );

  const moveMenuStep = (offset: number) => actions.stepMoved({fromIndex: menu.index, toIndex: menu.index + offset});
  const menuItems: (MenuItem | false)[] = [
    menu.index > 0 && {icon: 'arrow-up', label: t('editor.steps.moveUp'), onPress: () => moveMenuStep(-1)},
    menu.index < menu.stepCount - 1 && {
      icon: 'arrow-down',
      label: t('editor.steps.moveDown'),
      onPress: () => moveMenuStep(1),
    },
    {
      icon: 'trash-can-outline',
      label: t('editor.steps.remove'),
      isDestructive: true,
      onPress: () => removeRow(menu.rowId),
    },
  ];

  return (
    <>
      <RowSection
        listName="steps"
        title={t('recipe.steps')}
        renderRows={(rowIds) => (
          <Sortable.Grid
            data={rowIds}
            keyExtractor={getRowKey}
            renderItem={renderStep}
            rowGap={spacing.md}
            customHandle
            scrollableRef={scrollableRef}
            overDrag="vertical"
            activeItemScale={1}
            activeItemShadowOpacity={0}
            enableActiveItemSnap={false}
            itemsLayoutTransitionMode="reorder"
            onDragStart={() => Keyboard.dismiss()}
            onDragEnd={({fromIndex, toIndex}) => actions.stepMoved({fromIndex, toIndex})}
          />
        )}
      />
      <MenuSheet
        isVisible={menu.isVisible}
        onClose={() => setMenu({...menu, isVisible: false})}
        title={t('editor.steps.text', {rowNumber: menu.index + 1})}
        items={menuItems.filter((item) => item !== false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', marginLeft: -spacing.lg},
  handle: {width: MIN_TOUCH_SIZE, paddingTop: spacing.xl - spacing.xs, alignItems: 'center'},
  inputs: {flex: 1},
  timerRow: {flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between', marginTop: spacing.xs},
});
