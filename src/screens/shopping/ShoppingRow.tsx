import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import type {ShoppingLine} from '../../domain/shopping/shoppingList';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {removeShoppingItem, toggleShoppingLine} from '../../redux/thunks/shoppingThunks';
import {useAppTheme} from '../../styles/theme';
import {MAX_BAR_FONT_SCALE, radii, spacing} from '../../styles/tokens';

interface Props {
  weekStart: string;
  line: ShoppingLine;
  /** The rows of a section together draw one card. */
  isFirst: boolean;
  isLast: boolean;
}

export const ShoppingRow = ({weekStart, line, isFirst, isLast}: Props) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {colors} = useAppTheme();
  const {name, amountText, partialPurchase, recipeNamesText, isChecked, origin} = line;
  const boughtText = partialPurchase ? t('shopping.alreadyBought', {amount: partialPurchase.boughtText}) : '';
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        {backgroundColor: colors.surface, borderColor: colors.outlineVariant},
      ]}>
      <Touchable
        role="checkbox"
        aria-label={[name, amountText, boughtText].filter((text) => text !== '').join(', ')}
        accessibilityHint={recipeNamesText}
        aria-checked={isChecked}
        onPress={() => dispatch(toggleShoppingLine(weekStart, line))}
        style={styles.checkbox}>
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isChecked ? 'primary' : 'onSurfaceVariant'}
        />
        <View style={styles.caption}>
          <AppText
            variant="bodyLarge"
            color={isChecked ? 'onSurfaceVariant' : 'onSurface'}
            style={isChecked && styles.checkedName}>
            {name}
          </AppText>
          {boughtText !== '' && (
            <AppText variant="bodySmall" color="primary">
              {boughtText}
            </AppText>
          )}
          {recipeNamesText !== '' && (
            <AppText variant="bodySmall" color="onSurfaceVariant" numberOfLines={2}>
              {recipeNamesText}
            </AppText>
          )}
        </View>
        <AppText
          variant="titleSmall"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          color={isChecked ? 'onSurfaceVariant' : 'primary'}
          style={styles.amount}>
          {amountText}
        </AppText>
      </Touchable>
      {origin.kind === 'item' && (
        <IconButton
          icon="close"
          label={t('shopping.removeItem', {name})}
          onPress={() => void dispatch(removeShoppingItem(origin.item))}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderTopWidth: 0, overflow: 'hidden'},
  firstRow: {borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  lastRow: {borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card},
  checkbox: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  caption: {flex: 1},
  checkedName: {textDecorationLine: 'line-through'},
  amount: {maxWidth: '36%', textAlign: 'right'},
});
