import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppBarAction} from '../../components/AppBar';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {MessageState} from '../../components/MessageState';
import {ProgressBar} from '../../components/ProgressBar';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {formatWeekDates} from '../../domain/plan/formatDates';
import {formatShoppingText} from '../../domain/sharing/formatShoppingText';
import {useLanguage} from '../../i18n/i18n';
import type {StackScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {useToday} from '../../redux/hooks/useToday';
import {shareText} from '../../redux/thunks/deviceThunks';
import {addShoppingItem} from '../../redux/thunks/shoppingThunks';
import {spacing} from '../../styles/tokens';
import {AddItemField} from './AddItemField';
import {ShoppingLines} from './ShoppingLines';
import {useShoppingSections} from './useShoppingSections';

export const ShoppingListScreen = ({route, navigation}: StackScreenProps<'ShoppingList'>) => {
  const {t} = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const {weekStart} = route.params;
  const weekRange = formatWeekDates(weekStart, useToday(), language);
  const {sections, query} = useShoppingSections(weekStart);
  const [addedItemCount, setAddedItemCount] = useState(0);

  const lines = sections?.flatMap((section) => section.lines) ?? [];
  const checkedCount = lines.filter(({isChecked}) => isChecked).length;
  const progressText = t('shopping.progress', {checkedCount, totalCount: lines.length});

  const addItem = async (name: string) => {
    const isAdded = await dispatch(addShoppingItem(weekStart, name));
    if (isAdded) {
      setAddedItemCount((count) => count + 1);
    }
    return isAdded;
  };

  const shareList = () => {
    const text = formatShoppingText(sections ?? [], {
      language,
      title: `${t('shopping.title')} · ${weekRange}`,
      getHeading: (sectionId) => t(`shopping.section.${sectionId}`),
    });
    void dispatch(shareText(text));
  };

  return (
    <Screen
      title={t('shopping.title')}
      onBack={navigation.goBack}
      keyboardBehavior="resize"
      actions={
        checkedCount < lines.length && (
          <AppBarAction icon="share-variant-outline" label={t('shopping.share')} onPress={shareList} />
        )
      }
      footer={<AddItemField onSubmit={addItem} />}>
      {!sections && <QueryPlaceholder query={query} />}
      {sections?.length === 0 && (
        <MessageState icon="basket-outline" title={t('shopping.emptyTitle')} message={t('shopping.emptyMessage')}>
          <Button label={t('plan.planMeals')} icon="calendar-plus" onPress={navigation.goBack} />
        </MessageState>
      )}
      {sections && sections.length > 0 && (
        <>
          <View style={styles.summary}>
            <View style={styles.summaryTexts}>
              <AppText variant="titleSmall">{weekRange}</AppText>
              <AppText variant="bodySmall" color="onSurfaceVariant">
                {progressText}
              </AppText>
            </View>
            <ProgressBar label={progressText} value={checkedCount} maxValue={lines.length} />
          </View>
          <ShoppingLines weekStart={weekStart} sections={sections} addedItemCount={addedItemCount} />
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs},
  summaryTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
