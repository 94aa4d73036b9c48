import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {IngredientLine} from '../domain/recipe/ingredientLines';
import {useAppTheme} from '../styles/theme';
import {MIN_TOUCH_SIZE, spacing} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {IngredientSheet} from './IngredientSheet';
import {Touchable} from './Touchable';
import type {Checklist} from './useChecklist';

// Holds "2 c. à soupe" on one line; a longer amount wraps, so that the names stay aligned.
const MAX_AMOUNT_WIDTH = 90;

interface Props {
  lines: IngredientLine[];
  checklist: Checklist;
}

export const CheckableIngredients = ({lines, checklist}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {width, fontScale} = useWindowDimensions();
  const amountWidth = Math.min(MAX_AMOUNT_WIDTH, width / 4) * fontScale;
  const [explainedLine, setExplainedLine] = useState<IngredientLine | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <View>
      {lines.map((line) => {
        const isChecked = checklist.checkedIndexes.includes(line.ingredientIndex);
        return (
          <View key={line.ingredientIndex} style={[styles.row, {borderColor: colors.outlineVariant}]}>
            <Touchable
              role="checkbox"
              aria-label={`${line.amountText} ${line.name}`.trim()}
              aria-checked={isChecked}
              onPress={() => checklist.toggleIndex(line.ingredientIndex)}
              style={styles.checkbox}>
              <Icon
                name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                color={isChecked ? 'primary' : 'onSurfaceVariant'}
              />
              <AppText
                variant="titleSmall"
                color={isChecked ? 'onSurfaceVariant' : 'primary'}
                style={[styles.amount, {width: amountWidth}, isChecked && styles.checked]}>
                {line.amountText}
              </AppText>
              <AppText
                variant="bodyLarge"
                color={isChecked ? 'onSurfaceVariant' : 'onSurface'}
                style={[styles.name, isChecked && styles.checked]}>
                {line.name}
              </AppText>
            </Touchable>
            {line.glossaryEntry?.explanation && (
              <IconButton
                icon="information-outline"
                color="secondary"
                label={t('ingredients.explain', {name: line.name})}
                onPress={() => {
                  setExplainedLine(line);
                  setIsSheetVisible(true);
                }}
                style={styles.explainButton}
              />
            )}
          </View>
        );
      })}
      {explainedLine?.glossaryEntry && (
        <IngredientSheet
          entry={explainedLine.glossaryEntry}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1},
  checkbox: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  amount: {maxWidth: '42%'},
  name: {flex: 1},
  checked: {textDecorationLine: 'line-through'},
  explainButton: {marginRight: -spacing.sm},
});
