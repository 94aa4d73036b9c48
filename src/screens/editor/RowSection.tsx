import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {SectionHeader} from '../../components/SectionHeader';
import {ROW_LIMITS} from '../../domain/editor/parseRecipeForm';
import type {RowListName} from '../../domain/editor/recipeForm';
import {spacing} from '../../styles/tokens';
import {useEditorSelector} from './editorContext';
import {EditorError} from './EditorError';
import {useRowActions} from './useRowActions';

// Above the limits, so only an oversized paste is paged: thousands of inputs at once would freeze the phone.
const PAGE_ROW_COUNT = 150;

interface Props {
  listName: RowListName;
  title: string;
  renderRows: (rowIds: string[]) => ReactNode;
}

/** The frame of the ingredients and of the steps: title, error, rows and Add. */
export const RowSection = ({listName, title, renderRows}: Props) => {
  const {t} = useTranslation();
  const {addRow} = useRowActions(listName);
  const rowIds = useEditorSelector(({content}) => content.form[listName].map(({id}) => id), shallowEqual);
  const [visibleCount, setVisibleCount] = useState(PAGE_ROW_COUNT);
  const hiddenCount = rowIds.length - visibleCount;
  const {max} = ROW_LIMITS[listName];
  return (
    <View>
      <SectionHeader title={title} />
      <EditorError fieldKey={listName} />
      {renderRows(rowIds.slice(0, visibleCount))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('editor.showMoreRows', {hiddenCount})}
          onPress={() => setVisibleCount(visibleCount + PAGE_ROW_COUNT)}
          style={styles.button}
        />
      )}
      {rowIds.length < max ? (
        <Button variant="text" icon="plus" label={t(`editor.${listName}.add`)} onPress={addRow} style={styles.button} />
      ) : (
        <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.limit}>
          {t(`editor.${listName}.limit`, {max})}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  button: {alignSelf: 'flex-start', marginLeft: -spacing.md},
  limit: {marginTop: spacing.sm},
});
