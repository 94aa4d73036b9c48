import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {TransferProgress} from '../../backup/processWithProgress';
import {AppText} from '../../components/AppText';
import type {IconName} from '../../components/Icon';
import {MessageState} from '../../components/MessageState';
import {ProgressBar} from '../../components/ProgressBar';
import {LoadingState} from '../../components/QueryPlaceholder';

interface Props {
  icon: IconName;
  title: string;
  /** `null` until the first photo. */
  progress: TransferProgress | null;
}

export const TransferState = ({icon, title, progress}: Props) => {
  const {t} = useTranslation();
  return (
    <MessageState icon={icon} title={title} message={t('backup.safeToLeave')}>
      {progress ? (
        <>
          <ProgressBar label={title} value={progress.completedCount} maxValue={progress.totalCount} />
          <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.caption}>
            {t('backup.photoProgress', {...progress})}
          </AppText>
        </>
      ) : (
        <LoadingState />
      )}
    </MessageState>
  );
};

const styles = StyleSheet.create({
  caption: {textAlign: 'center', fontVariant: ['tabular-nums']},
});
