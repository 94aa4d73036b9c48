import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import type {PickedBackup} from '../../backup/pickBackup';
import {Button} from '../../components/Button';
import {MessageState} from '../../components/MessageState';
import {Screen} from '../../components/Screen';
import {StatusHeading} from '../../components/StatusHeading';
import type {BackupRefusal} from '../../domain/backup/backupError';
import {formatFullDate} from '../../domain/plan/formatDates';
import {toLocalDate} from '../../domain/plan/planDates';
import {useLanguage} from '../../i18n/i18n';
import type {StackScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {
  discardBackupFile,
  pickBackupFile,
  restoreBackupFile,
  type RestoredBackup,
} from '../../redux/thunks/backupThunks';
import {DataSummary} from './DataSummary';
import {pageStyles} from './pageStyles';
import {RefusalState} from './RefusalState';
import {RestoreReportList} from './RestoreReportList';
import {TransferState} from './TransferState';
import {useTransfer} from './useTransfer';

type Stage = {status: 'start'} | PickedBackup | BackupRefusal | RestoredBackup;

export const RestoreScreen = ({navigation}: StackScreenProps<'Restore'>) => {
  const {t} = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const {isRunning, progress, runTransfer} = useTransfer();
  const [stage, setStage] = useState<Stage>({status: 'start'});
  useEffect(() => () => void dispatch(discardBackupFile()), [dispatch]);

  const pickFile = async () => {
    const result = await runTransfer((onProgress) => dispatch(pickBackupFile(onProgress)));
    if (result && result.status !== 'canceled') {
      setStage(result);
    }
  };
  const restoreFile = async () => {
    const result = await runTransfer((onProgress) => dispatch(restoreBackupFile(onProgress)));
    if (result) {
      setStage(result);
    }
  };

  const frameProps = {title: t('restore.title'), onBack: navigation.goBack};
  const renderButton = (label: string, onPress: () => unknown) => (
    <Button label={label} onPress={onPress} style={pageStyles.footerButton} />
  );

  if (isRunning) {
    const title = t(stage.status === 'picked' ? 'restore.restoring' : 'restore.checking');
    return (
      <Screen {...frameProps}>
        <TransferState icon="backup-restore" title={title} progress={progress} />
      </Screen>
    );
  }
  switch (stage.status) {
    case 'start':
      return (
        <Screen {...frameProps} footer={renderButton(t('restore.pick'), pickFile)}>
          <MessageState icon="backup-restore" title={t('restore.heading')} message={t('restore.introduction')} />
        </Screen>
      );
    case 'refused':
      return (
        <Screen {...frameProps} footer={renderButton(t('restore.pickAnother'), pickFile)}>
          <RefusalState title={t('restore.refusedTitle')} refusal={stage} />
        </Screen>
      );
    case 'picked':
      return (
        <Screen {...frameProps} footer={renderButton(t('restore.confirm'), restoreFile)}>
          <ScrollView contentContainerStyle={pageStyles.content}>
            <StatusHeading
              icon="backup-restore"
              title={t('restore.previewTitle', {
                date: formatFullDate(toLocalDate(new Date(stage.createdAt)), language),
              })}
              message={t('restore.previewMessage')}
            />
            <DataSummary title={t('backup.contents')} counts={stage.counts} includesSettings />
          </ScrollView>
        </Screen>
      );
    case 'restored':
      return (
        <Screen {...frameProps}>
          <RestoreReportList restoredBackup={stage} onFinish={() => navigation.goBack()} />
        </Screen>
      );
  }
};
