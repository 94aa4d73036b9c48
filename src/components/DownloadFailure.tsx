import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CatalogSyncFailure} from '../catalogSync/syncStatus';
import {spacing} from '../styles/tokens';
import {AppText} from './AppText';
import {Button} from './Button';
import {LiveText} from './LiveText';

interface Props {
  reason: CatalogSyncFailure;
  onRetry: () => void;
}

/** Why there is no catalog yet. */
export const DownloadFailure = ({reason, onRetry}: Props) => {
  const {t} = useTranslation();
  const isNetworkFailure = reason === 'unreachable' || reason === 'timeout';
  return (
    <View style={styles.container}>
      <LiveText role="alert" variant="titleMedium" style={styles.centered}>
        {t(isNetworkFailure ? 'download.connectOnce' : 'download.failedTitle')}
      </LiveText>
      <AppText color="onSurfaceVariant" style={styles.centered}>
        {t(`download.failure.${reason}`)}
      </AppText>
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} style={styles.button} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: spacing.xs},
  centered: {textAlign: 'center'},
  button: {marginTop: spacing.md},
});
