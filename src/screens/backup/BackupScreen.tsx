import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import type {ExportedBackup} from '../../backup/exportBackup';
import {Button} from '../../components/Button';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {StatusHeading} from '../../components/StatusHeading';
import type {BackupRefusal} from '../../domain/backup/backupError';
import type {StackScreenProps} from '../../navigation/routes';
import {useGetPersonalDataCountsQuery} from '../../redux/endpoints/personalDataEndpoints';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {createBackupFile} from '../../redux/thunks/backupThunks';
import {BackupFileView} from './BackupFileView';
import {DataSummary} from './DataSummary';
import {pageStyles} from './pageStyles';
import {RefusalState} from './RefusalState';
import {TransferState} from './TransferState';
import {useTransfer} from './useTransfer';

export const BackupScreen = ({navigation}: StackScreenProps<'Backup'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const countsQuery = useGetPersonalDataCountsQuery();
  const {isRunning, progress, runTransfer} = useTransfer();
  const [result, setResult] = useState<ExportedBackup | BackupRefusal | null>(null);
  const frameProps = {title: t('backup.title'), onBack: navigation.goBack};

  const createBackup = async () => {
    const newResult = await runTransfer((onProgress) => dispatch(createBackupFile(onProgress)));
    if (newResult) {
      setResult(newResult);
    }
  };

  if (isRunning) {
    return (
      <Screen {...frameProps}>
        <TransferState icon="tray-arrow-up" title={t('backup.creating')} progress={progress} />
      </Screen>
    );
  }
  if (result?.status === 'exported') {
    return <BackupFileView backup={result} onBack={navigation.goBack} />;
  }
  if (result) {
    return (
      <Screen {...frameProps}>
        <RefusalState title={t('backup.refusedTitle')} refusal={result} />
      </Screen>
    );
  }
  return (
    <Screen
      {...frameProps}
      footer={
        <Button label={t('backup.create')} onPress={() => void createBackup()} style={pageStyles.footerButton} />
      }>
      {countsQuery.data ? (
        <ScrollView contentContainerStyle={pageStyles.content}>
          <StatusHeading icon="tray-arrow-up" title={t('backup.heading')} message={t('backup.introduction')} />
          <DataSummary title={t('backup.contents')} counts={countsQuery.data} includesSettings />
        </ScrollView>
      ) : (
        <QueryPlaceholder query={countsQuery} />
      )}
    </Screen>
  );
};
