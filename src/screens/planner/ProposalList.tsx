import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {formatDay} from '../../domain/plan/formatDates';
import type {Proposal} from '../../domain/plan/proposeMeals';
import {capitalizeText} from '../../domain/text/capitalizeText';
import {useLanguage} from '../../i18n/i18n';
import {spacing} from '../../styles/tokens';
import {ProposalRow} from './ProposalRow';

interface Props {
  proposals: Proposal[];
  onPress: (proposal: Proposal) => void;
  onRedraw: (proposal: Proposal) => void;
  onToggleDropped: (proposal: Proposal) => void;
}

/** One card a day. */
export const ProposalList = ({proposals, onPress, onRedraw, onToggleDropped}: Props) => {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <FlatList
      data={[...new Set(proposals.map(({date}) => date))]}
      keyExtractor={(date) => date}
      initialNumToRender={3}
      contentContainerStyle={styles.page}
      ListHeaderComponent={<AppText color="onSurfaceVariant">{t('proposal.introduction')}</AppText>}
      renderItem={({item: date}) => (
        <View>
          <AppText role="heading" variant="labelLarge" color="primary" style={styles.heading}>
            {capitalizeText(formatDay(date, language))}
          </AppText>
          <Card>
            {proposals
              .filter((proposal) => proposal.date === date)
              .map((proposal) => (
                <ProposalRow
                  key={proposal.slot}
                  proposal={proposal}
                  onPress={() => onPress(proposal)}
                  onRedraw={() => onRedraw(proposal)}
                  onToggleDropped={() => onToggleDropped(proposal)}
                />
              ))}
          </Card>
        </View>
      )}
    />
  );
};

const styles = StyleSheet.create({
  page: {padding: spacing.lg},
  heading: {paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingHorizontal: spacing.xs},
});
