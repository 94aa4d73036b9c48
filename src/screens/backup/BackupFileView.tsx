import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {ExportedBackup} from '../../backup/exportBackup';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Screen} from '../../components/Screen';
import {StatusHeading} from '../../components/StatusHeading';
import {formatMegabytes} from '../../domain/text/formatMegabytes';
import {useLanguage} from '../../i18n/i18n';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {saveBackupFile, shareBackupFile} from '../../redux/thunks/backupThunks';
import {spacing} from '../../styles/tokens';
import {pageStyles} from './pageStyles';
import {useTransfer} from './useTransfer';

/** The finished file, and the two ways to get it out of the app. */
export const BackupFileView = ({backup, onBack}: {backup: ExportedBackup; onBack: () => void}) => {
  const {t} = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const {isRunning, runTransfer} = useTransfer();
  // Only a directory gives this answer: the share sheet does not say whether the file was sent.
  const [isSaved, setIsSaved] = useState(false);

  const saveFile = async () => {
    if ((await runTransfer(() => dispatch(saveBackupFile(backup.path)))) === 'saved') {
      setIsSaved(true);
    }
  };

  return (
    <Screen
      title={t('backup.title')}
      onBack={onBack}
      footer={
        <>
          <Button
            label={t('backup.send')}
            icon="share-variant-outline"
            disabled={isRunning}
            onPress={() => void runTransfer(() => dispatch(shareBackupFile(backup.path)))}
            style={pageStyles.footerButton}
          />
          <Button
            label={t('backup.saveToDirectory')}
            icon="folder-download-outline"
            variant="outlined"
            disabled={isRunning}
            onPress={() => void saveFile()}
            style={pageStyles.footerButton}
          />
        </>
      }>
      <ScrollView contentContainerStyle={pageStyles.content}>
        <StatusHeading
          icon={isSaved ? 'check' : 'tray-arrow-up'}
          title={t(isSaved ? 'backup.savedTitle' : 'backup.readyTitle')}
          message={t('backup.readyMessage')}
        />
        {backup.missingPhotoCount > 0 && (
          <Banner icon="image-off-outline" message={t('backup.missingPhotos', {count: backup.missingPhotoCount})} />
        )}
        <Card style={styles.file}>
          <Icon name="folder-zip-outline" size={28} color="primary" />
          <View style={styles.fileText}>
            <AppText variant="titleSmall">{backup.fileName}</AppText>
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {t('common.megabytes', {size: formatMegabytes(backup.byteCount, language)})}
            </AppText>
          </View>
        </Card>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  file: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg},
  fileText: {flex: 1},
});
