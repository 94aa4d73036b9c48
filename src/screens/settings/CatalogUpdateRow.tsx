import type {TFunction} from 'i18next';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {DownloadProgress} from '../../components/DownloadProgress';
import {LiveText} from '../../components/LiveText';
import type {CatalogImportResult} from '../../domain/catalog/catalogMeta';
import {useGetCatalogMetaQuery} from '../../redux/endpoints/recipeEndpoints';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import type {CatalogDownloadState} from '../../redux/slices/catalogDownloadSlice';
import {downloadCatalog} from '../../redux/thunks/catalogThunks';
import {spacing} from '../../styles/tokens';
import {SettingsRow} from './SettingsRow';

const CHANGE_KINDS = ['added', 'changed', 'removed'] as const;

const formatSuccess = (t: TFunction, result: CatalogImportResult): string => {
  if (result.status === 'upToDate') {
    return t('settings.catalog.upToDate');
  }
  const changes = CHANGE_KINDS.filter((kind) => result[`${kind}Count`] > 0).map((kind) =>
    t(`settings.catalog.${kind}`, {count: result[`${kind}Count`]}),
  );
  return [t('settings.catalog.updated'), ...changes].join('\n');
};

const formatStatus = (t: TFunction, {progress, result}: CatalogDownloadState, hasCatalog: boolean): string => {
  if (!result) {
    return t('settings.catalog.checking');
  }
  if (result.status !== 'failed') {
    return formatSuccess(t, result);
  }
  const cause = t(`download.failure.${result.reason}`);
  if (progress?.phase === 'images') {
    return `${t('download.imagesMissing')} ${cause}`;
  }
  return hasCatalog ? `${cause} ${t('settings.catalog.kept')}` : cause;
};

export const CatalogUpdateRow = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {data: catalogMeta} = useGetCatalogMetaQuery();
  const download = useAppSelector((state) => state.catalogDownload);
  // The result of the launch's own download says nothing about updates.
  const [hasRequestedCheck, setHasRequestedCheck] = useState(false);

  return (
    <View>
      <SettingsRow
        icon="cloud-download-outline"
        trailingIcon="refresh"
        label={t('settings.catalog.check')}
        disabled={download.isRunning}
        onPress={() => {
          setHasRequestedCheck(true);
          void dispatch(downloadCatalog());
        }}
      />
      <View style={styles.status}>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {catalogMeta ? t('settings.version', {version: catalogMeta.version}) : t('settings.catalog.absent')}
        </AppText>
        {download.isRunning && download.progress ? (
          <DownloadProgress progress={download.progress} />
        ) : (
          hasRequestedCheck && (
            <LiveText role="alert" color={download.result?.status === 'failed' ? 'error' : 'onSurface'}>
              {formatStatus(t, download, Boolean(catalogMeta))}
            </LiveText>
          )
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // Starts under the row's label, close to it.
  status: {gap: spacing.sm, margin: spacing.lg, marginTop: -spacing.md, marginLeft: 56, pointerEvents: 'none'},
});
