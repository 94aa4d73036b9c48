import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CatalogSyncProgress} from '../catalogSync/syncStatus';
import {formatMegabytes} from '../domain/text/formatMegabytes';
import {useLanguage} from '../i18n/i18n';
import {spacing} from '../styles/tokens';
import {AppText} from './AppText';
import {ProgressBar} from './ProgressBar';

/** `progress` is `null` until the manifest has arrived. */
export const DownloadProgress = ({progress}: {progress: CatalogSyncProgress | null}) => {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <View style={styles.container}>
      <ProgressBar
        label={t('download.label')}
        value={progress?.receivedByteCount ?? 0}
        maxValue={progress?.totalByteCount ?? 0}
      />
      <View style={styles.captions}>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {progress
            ? t(`download.${progress.phase}`, {
                savedCount: progress.savedImageCount,
                totalCount: progress.totalImageCount,
              })
            : t('download.connecting')}
        </AppText>
        {progress && (
          <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.size}>
            {t('download.size', {
              received: formatMegabytes(progress.receivedByteCount, language),
              total: formatMegabytes(progress.totalByteCount, language),
            })}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: spacing.sm},
  captions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm},
  size: {fontVariant: ['tabular-nums']},
});
