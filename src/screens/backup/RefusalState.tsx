import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {MessageState} from '../../components/MessageState';
import type {BackupRefusal, BackupRefusalReason} from '../../domain/backup/backupError';
import {BACKUP_LIMITS} from '../../domain/backup/backupLimits';

/** In the unit that each message names. */
const DISPLAYED_LIMITS: Partial<Record<BackupRefusalReason, number>> = {
  tooManyRecipes: BACKUP_LIMITS.tooManyRecipes,
  jsonTooLarge: BACKUP_LIMITS.jsonTooLarge / 1e6,
  photoTooLarge: BACKUP_LIMITS.photoTooLarge / 1e6,
  fileTooLarge: BACKUP_LIMITS.fileTooLarge / 1e9,
};

export const RefusalState = ({title, refusal: {reason, location}}: {title: string; refusal: BackupRefusal}) => {
  const {t} = useTranslation();
  const cause = t(`backup.refusal.${reason}`, {limit: DISPLAYED_LIMITS[reason]});
  return (
    <MessageState icon="file-alert-outline" title={title} message={`${cause} ${t('backup.unchanged')}`}>
      {location !== null && (
        <AppText variant="bodySmall" color="onSurfaceVariant" numberOfLines={3} style={styles.location}>
          {t('backup.refusalLocation', {location})}
        </AppText>
      )}
    </MessageState>
  );
};

const styles = StyleSheet.create({
  location: {textAlign: 'center'},
});
