import {StyleSheet} from 'react-native';
import {spacing} from '../../styles/tokens';

export const pageStyles = StyleSheet.create({
  content: {gap: spacing.lg, padding: spacing.lg},
  /** Takes a whole line of the footer. */
  footerButton: {width: '100%'},
});
