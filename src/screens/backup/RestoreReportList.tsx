import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';
import type {RestoreReport} from '../../backup/restoreBackup';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {StatusHeading} from '../../components/StatusHeading';
import {MAX_NOTE_LENGTH} from '../../domain/note/note';
import {formatFullDate} from '../../domain/plan/formatDates';
import {MAX_ENTRIES_PER_SLOT} from '../../domain/plan/planEntry';
import {useLanguage} from '../../i18n/i18n';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import type {RestoredBackup} from '../../redux/thunks/backupThunks';
import {shareText} from '../../redux/thunks/deviceThunks';
import {spacing} from '../../styles/tokens';
import {DataSummary} from './DataSummary';
import {useTransfer} from './useTransfer';

interface ReportItem {
  recipeName: string;
  meal?: RestoreReport['skippedPlanEntries'][number];
  noteText?: string;
}

interface ReportSection {
  title: string;
  message: string;
  data: ReportItem[];
}

const ReportCard = ({recipeName, meal, noteText}: ReportItem) => {
  const {t} = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const {runTransfer} = useTransfer();
  return (
    <Card style={styles.card}>
      <View style={styles.cardHeader}>
        <AppText variant="titleMedium" style={styles.recipeName}>
          {recipeName}
        </AppText>
        {noteText !== undefined && (
          <View style={styles.shareButton}>
            <IconButton
              icon="share-variant-outline"
              label={t('restore.oversizeNotes.share', {recipeName})}
              onPress={() => void runTransfer(() => dispatch(shareText(`${recipeName}\n\n${noteText}`)))}
            />
          </View>
        )}
      </View>
      {meal && (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {formatFullDate(meal.date, language)} · {t(`mealSlot.${meal.slot}`)}
        </AppText>
      )}
      {noteText !== undefined && <AppText selectable>{noteText}</AppText>}
    </Card>
  );
};

interface Props {
  restoredBackup: RestoredBackup;
  onFinish: () => void;
}

export const RestoreReportList = ({restoredBackup: {report, hasChangedSettings}, onFinish}: Props) => {
  const {t} = useTranslation();
  const sections: ReportSection[] = [
    {
      title: t('restore.oversizeNotes.title'),
      message: t('restore.oversizeNotes.message', {maxLength: MAX_NOTE_LENGTH}),
      data: report.oversizeNotes.map(({recipeName, text}) => ({recipeName, noteText: text})),
    },
    {
      title: t('restore.skippedPlanEntries.title'),
      message: t('restore.skippedPlanEntries.message', {maxCount: MAX_ENTRIES_PER_SLOT}),
      data: report.skippedPlanEntries.map((meal) => ({recipeName: meal.recipeName, meal})),
    },
    {
      title: t('restore.duplicatedRecipes.title'),
      message: t('restore.duplicatedRecipes.message'),
      data: report.duplicatedRecipeNames.map((recipeName) => ({recipeName})),
    },
  ].filter(({data}) => data.length > 0);
  const hasAdditions = hasChangedSettings || Object.values(report.addedCounts).some((count) => count > 0);
  const hasSkippedEntries = report.oversizeNotes.length + report.skippedPlanEntries.length > 0;
  const completeKey = hasAdditions ? 'restore.doneMessage' : 'restore.alreadyRestored';

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          <StatusHeading
            icon="check"
            title={t('restore.doneTitle')}
            message={t(hasSkippedEntries ? 'restore.partlyRestored' : completeKey)}
          />
          {hasAdditions && (
            <DataSummary title={t('restore.added')} counts={report.addedCounts} includesSettings={hasChangedSettings} />
          )}
          {report.missingPhotoCount > 0 && (
            <Banner icon="image-off-outline" message={t('backup.missingPhotos', {count: report.missingPhotoCount})} />
          )}
          {report.archivedRecipeCount > 0 && (
            <Banner
              icon="archive-outline"
              message={t('restore.archivedRecipes', {count: report.archivedRecipeCount})}
            />
          )}
        </View>
      }
      // Not pinned: it would sit where Restore was, and a double tap would close the report unread.
      ListFooterComponent={<Button label={t('restore.finish')} onPress={onFinish} style={styles.finishButton} />}
      renderSectionHeader={({section}) => (
        <View style={styles.sectionHeader}>
          <AppText role="heading" variant="headlineSmall">
            {section.title}
          </AppText>
          <AppText color="onSurfaceVariant">{section.message}</AppText>
        </View>
      )}
      renderItem={({item}) => <ReportCard {...item} />}
    />
  );
};

const styles = StyleSheet.create({
  list: {padding: spacing.lg},
  listHeader: {gap: spacing.lg},
  sectionHeader: {gap: spacing.xs, paddingTop: spacing.xl, paddingBottom: spacing.xs},
  card: {gap: spacing.xs, marginTop: spacing.sm, padding: spacing.lg},
  cardHeader: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  recipeName: {flex: 1},
  finishButton: {marginTop: spacing.xl},
  shareButton: {margin: -spacing.md},
});
