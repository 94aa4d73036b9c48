import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {DownloadFailure} from '../../components/DownloadFailure';
import {DownloadProgress} from '../../components/DownloadProgress';
import {IconDisc} from '../../components/IconDisc';
import {useGetCatalogMetaQuery} from '../../redux/endpoints/recipeEndpoints';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {downloadCatalog, downloadMissingImages} from '../../redux/thunks/catalogThunks';
import {spacing} from '../../styles/tokens';

/** Says what is missing of the catalog, and renders nothing once it is complete. */
export const CatalogStatus = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {data: catalogMeta} = useGetCatalogMetaQuery();
  const {isRunning, progress, result} = useAppSelector((state) => state.catalogDownload);
  const failureReason = result?.status === 'failed' ? result.reason : null;

  if (catalogMeta === null) {
    return (
      <Card style={styles.card}>
        <IconDisc icon={failureReason ? 'cloud-off-outline' : 'cloud-download-outline'} size={72} />
        {failureReason ? (
          <DownloadFailure reason={failureReason} onRetry={() => void dispatch(downloadCatalog())} />
        ) : (
          <DownloadProgress progress={progress} />
        )}
      </Card>
    );
  }
  if (progress?.phase !== 'images') {
    return null;
  }
  if (isRunning) {
    return <DownloadProgress progress={progress} />;
  }
  return (
    failureReason && (
      <Banner
        icon="image-off-outline"
        message={`${t('download.imagesMissing')} ${t(`download.failure.${failureReason}`)}`}
        action={{label: t('common.retry'), onPress: () => void dispatch(downloadMissingImages())}}
      />
    )
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.lg, padding: spacing.xl},
});
