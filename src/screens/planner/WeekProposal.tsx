import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {MessageState} from '../../components/MessageState';
import {Screen} from '../../components/Screen';
import {shiftWeek} from '../../domain/plan/planDates';
import {isSameSlot, type WeekPlan} from '../../domain/plan/planEntry';
import {
  listOpenSlots,
  proposeMeals,
  redrawProposal,
  toPlanEntries,
  type Candidate,
  type Proposal,
} from '../../domain/plan/proposeMeals';
import type {StackScreenProps} from '../../navigation/routes';
import {useFillEmptySlotsMutation} from '../../redux/endpoints/planEndpoints';
import {useAppDispatch, useSetting} from '../../redux/hooks/storeHooks';
import {snackbarShown} from '../../redux/slices/snackbarSlice';
import {ProposalList} from './ProposalList';

interface Props {
  weekPlan: WeekPlan;
  candidates: Candidate[];
  navigation: StackScreenProps<'WeekProposal'>['navigation'];
}

/** Holds the proposals, which reach the database only when the user accepts them. */
export const WeekProposal = ({weekPlan: {weekStart, dishes}, candidates, navigation}: Props) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [openedAt] = useState(() => new Date().toISOString());
  const householdSize = useSetting('householdSize');
  const [fillEmptySlots, {isLoading: isSaving}] = useFillEmptySlotsMutation();
  const context = {candidates, entries: dishes, getRandomValue: Math.random};
  const openSlots = listOpenSlots(weekStart, openedAt, dishes);
  const [proposals, setProposals] = useState(() => proposeMeals(openSlots, context));
  const keptCount = proposals.filter(({isDropped}) => !isDropped).length;

  const replaceProposal = (replacement: Proposal) =>
    setProposals(proposals.map((proposal) => (isSameSlot(proposal, replacement) ? replacement : proposal)));

  const redrawSlot = (proposal: Proposal) => {
    const replacement = redrawProposal(proposal, proposals, context);
    if (replacement) {
      replaceProposal(replacement);
    } else {
      dispatch(snackbarShown({message: t('proposal.noAlternative')}));
    }
  };

  const acceptProposals = async () => {
    const {error} = await fillEmptySlots({weekStart, entries: toPlanEntries(proposals, householdSize)});
    if (!error) {
      navigation.navigate('Tabs', {screen: 'Planner', params: {weekStart}}, {pop: true});
    }
  };

  const screenProps = {title: t('proposal.title'), onClose: navigation.goBack};
  if (proposals.length === 0) {
    return (
      <Screen {...screenProps}>
        {openSlots.length === 0 ? (
          <MessageState
            icon="calendar-check-outline"
            title={t('proposal.noFreeSlotTitle')}
            message={t('proposal.noFreeSlotMessage')}>
            <Button
              label={t('proposal.fillNextWeek')}
              onPress={() => navigation.setParams({weekStart: shiftWeek(weekStart, 1)})}
            />
          </MessageState>
        ) : (
          <MessageState
            icon="pot-steam-outline"
            title={t('proposal.noDishTitle')}
            message={t('proposal.noDishMessage')}>
            <Button
              label={t('proposal.goHome')}
              onPress={() => navigation.navigate('Tabs', {screen: 'Home'}, {pop: true})}
            />
            <Button
              variant="outlined"
              label={t('welcome.openMyRecipes')}
              onPress={() => navigation.navigate('Tabs', {screen: 'MyRecipes'}, {pop: true})}
            />
          </MessageState>
        )}
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      footer={
        <Button
          icon="check"
          label={t('proposal.accept', {count: keptCount})}
          disabled={keptCount === 0 || isSaving}
          onPress={() => void acceptProposals()}
          style={styles.acceptButton}
        />
      }>
      <ProposalList
        proposals={proposals}
        onPress={({main}) => navigation.navigate('Recipe', {recipeId: main.id})}
        onRedraw={redrawSlot}
        onToggleDropped={(proposal) => replaceProposal({...proposal, isDropped: !proposal.isDropped})}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  acceptButton: {flex: 1},
});
