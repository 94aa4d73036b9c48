import {hide as hideSplashScreen} from 'expo-splash-screen';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button';
import {MessageState} from '../components/MessageState';
import {Screen} from '../components/Screen';
import {NewerDatabaseError} from '../database/migrations';
import {toAppError} from '../redux/appError';
import {ThemeProvider} from './ThemeProvider';

interface Props {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Needs neither the store nor the navigator. */
const FailureScreen = ({title, message, onRetry}: Props) => {
  const {t} = useTranslation();
  useEffect(() => hideSplashScreen(), []);
  return (
    <ThemeProvider preference="system">
      <Screen title={t('app.name')}>
        <MessageState icon="alert-circle-outline" title={title} message={message}>
          <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
        </MessageState>
      </Screen>
    </ThemeProvider>
  );
};

export const CrashScreen = ({onRetry}: Pick<Props, 'onRetry'>) => {
  const {t} = useTranslation();
  return <FailureScreen title={t('errors.crashTitle')} message={t('errors.crashMessage')} onRetry={onRetry} />;
};

export const DatabaseFailureScreen = ({error, onRetry}: Pick<Props, 'onRetry'> & {error: unknown}) => {
  const {t} = useTranslation();
  const cause = error instanceof NewerDatabaseError ? 'newerVersion' : toAppError(error).kind;
  return <FailureScreen title={t('errors.databaseTitle')} message={t(`errors.database.${cause}`)} onRetry={onRetry} />;
};
