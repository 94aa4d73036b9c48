import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/tokens';
import {Icon} from './Icon';
import {LiveText} from './LiveText';

export const FieldError = ({message}: {message: string}) => (
  <View style={styles.error}>
    <Icon name="alert-circle" size={16} color="error" />
    <LiveText role="alert" variant="bodySmall" color="error" style={styles.errorText}>
      {message}
    </LiveText>
  </View>
);

const styles = StyleSheet.create({
  errorText: {flex: 1},
  error: {flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs, marginHorizontal: spacing.xs},
});
