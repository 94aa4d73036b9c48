import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import {IconButton} from '../../components/IconButton';
import {MAX_INGREDIENT_COUNT} from '../../domain/recipe/recipeLimits';
import {spacing} from '../../styles/tokens';
import {useEditorStore} from './editorContext';
import {EditorError} from './EditorError';
import {RowInput} from './EditorInput';
import {RowSection} from './RowSection';
import {useRowActions} from './useRowActions';

// The numeric keypads lack the slash, the space and the dash of "1 1/2" and "2-3". These show digits first.
const QUANTITY_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

const IngredientFields = ({rowId, rowNumber}: {rowId: string; rowNumber: number}) => {
  const {t} = useTranslation();
  const {getState} = useEditorStore();
  const {addRow, removeRow} = useRowActions('ingredients');
  const row = {listName: 'ingredients', rowId} as const;

  // The keyboard's Next key enters a whole list without a tap, and leaves it from an unnamed row.
  const focusNextRow = () => {
    const {ingredients} = getState().content.form;
    const lastRow = ingredients.at(-1);
    if (lastRow?.id === rowId && lastRow.name.trim() !== '' && ingredients.length < MAX_INGREDIENT_COUNT) {
      addRow();
    } else {
      KeyboardController.setFocusTo('next');
    }
  };

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.inputs}>
          <RowInput
            row={row}
            fieldName="quantity"
            label={t('editor.ingredients.quantity')}
            aria-label={t('editor.ingredients.quantityLabel', {rowNumber})}
            keyboardType={QUANTITY_KEYBOARD}
            autoCorrect={false}
            autoFocus={getState().addedRowId === rowId}
            flex={{basis: 66, grow: 1}}
            contentStyle={styles.narrowInput}
          />
          <RowInput
            row={row}
            fieldName="unit"
            label={t('editor.ingredients.unit')}
            aria-label={t('editor.ingredients.unitLabel', {rowNumber})}
            autoCapitalize="none"
            autoCorrect={false}
            flex={{basis: 92, grow: 1}}
            contentStyle={styles.narrowInput}
          />
          <RowInput
            row={row}
            fieldName="name"
            isWrapping
            label={t('editor.ingredients.name')}
            aria-label={t('editor.ingredients.nameLabel', {rowNumber})}
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={focusNextRow}
            flex={{basis: 120, grow: 20}}
            contentStyle={styles.narrowInput}
          />
        </View>
        <IconButton
          icon="close"
          label={t('editor.ingredients.remove', {rowNumber})}
          onPress={() => removeRow(rowId)}
          style={styles.removeButton}
        />
      </View>
      <EditorError fieldKey={`${rowId}.quantity`} />
      <EditorError fieldKey={`${rowId}.name`} />
    </View>
  );
};

const MemoizedIngredientFields = memo(IngredientFields);

export const IngredientRowSection = () => {
  const {t} = useTranslation();
  return (
    <RowSection
      listName="ingredients"
      title={t('ingredients.title')}
      renderRows={(rowIds) => (
        <View style={styles.list}>
          {rowIds.map((rowId, index) => (
            <MemoizedIngredientFields key={rowId} rowId={rowId} rowNumber={index + 1} />
          ))}
        </View>
      )}
    />
  );
};

const styles = StyleSheet.create({
  list: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'flex-start'},
  inputs: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 2},
  narrowInput: {paddingHorizontal: 10},
  removeButton: {marginTop: spacing.sm, marginRight: -spacing.md},
});
