import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {getWeekEnd} from '../../domain/plan/planDates';
import type {WeekPlan} from '../../domain/plan/planEntry';
import type {TabScreenProps} from '../../navigation/routes';
import {planApi} from '../../redux/endpoints/planEndpoints';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {spacing} from '../../styles/tokens';

interface Props {
  weekPlan: WeekPlan;
  today: string;
  navigation: TabScreenProps<'Planner'>['navigation'];
}

export const WeekActions = ({weekPlan: {weekStart, canCopyPreviousWeek}, today, navigation}: Props) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.actions}>
      {getWeekEnd(weekStart) >= today && (
        <Button
          variant="tonal"
          icon="auto-fix"
          label={t('proposal.open')}
          onPress={() => navigation.navigate('WeekProposal', {weekStart})}
          style={styles.action}
        />
      )}
      <Button
        variant="tonal"
        icon="basket-outline"
        label={t('shopping.title')}
        onPress={() => navigation.navigate('ShoppingList', {weekStart})}
        style={styles.action}
      />
      {canCopyPreviousWeek && (
        <Button
          variant="outlined"
          icon="content-copy"
          label={t('plan.copyLastWeek')}
          onPress={() => void dispatch(planApi.endpoints.copyPreviousWeek.initiate(weekStart))}
          style={[styles.action, styles.copyAction]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  // The narrow padding lets two buttons share a 320 dp row; they grow into whatever is left.
  action: {flexGrow: 1, gap: 6, paddingHorizontal: spacing.xs},
  copyAction: {flexBasis: '100%'},
});
