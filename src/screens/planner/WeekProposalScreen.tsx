import {useTranslation} from 'react-i18next';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import type {StackScreenProps} from '../../navigation/routes';
import {useGetCandidatesQuery, useGetWeekPlanQuery} from '../../redux/endpoints/planEndpoints';
import {WeekProposal} from './WeekProposal';

export const WeekProposalScreen = ({route, navigation}: StackScreenProps<'WeekProposal'>) => {
  const {t} = useTranslation();
  const {weekStart} = route.params;
  const weekQuery = useGetWeekPlanQuery(weekStart);
  const candidatesQuery = useGetCandidatesQuery();
  if (!weekQuery.currentData || !candidatesQuery.data) {
    return (
      <Screen title={t('proposal.title')} onClose={navigation.goBack}>
        <QueryPlaceholder query={weekQuery.isError ? weekQuery : candidatesQuery} />
      </Screen>
    );
  }
  return (
    <WeekProposal
      key={weekStart}
      weekPlan={weekQuery.currentData}
      candidates={candidatesQuery.data}
      navigation={navigation}
    />
  );
};
