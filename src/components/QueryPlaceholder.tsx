import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useAppTheme} from '../styles/theme';
import {spacing} from '../styles/tokens';
import {Button} from './Button';
import {MessageState} from './MessageState';

// Local reads usually end sooner than this, and a spinner that flashes makes them look slower.
const SPINNER_DELAY_MS = 300;

export const LoadingState = () => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return (
    <View style={styles.loading}>
      {isSpinnerVisible && <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />}
    </View>
  );
};

interface Props {
  query: {isError: boolean; refetch: () => unknown};
}

/** Stands where a query's data will be: loading, or the read error with Retry. */
export const QueryPlaceholder = ({query}: Props) => {
  const {t} = useTranslation();
  if (!query.isError) {
    return <LoadingState />;
  }
  return (
    <MessageState icon="alert-circle-outline" title={t('errors.readTitle')} message={t('errors.readMessage')}>
      <Button label={t('common.retry')} icon="refresh" onPress={() => query.refetch()} />
    </MessageState>
  );
};

const styles = StyleSheet.create({
  loading: {flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl},
});
