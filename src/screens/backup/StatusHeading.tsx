import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import type {IconName} from '../../components/Icon';
import {IconDisc} from '../../components/IconDisc';
import {LiveText} from '../../components/LiveText';
import {spacing} from '../../styles/tokens';

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

/** Smaller than a `MessageState`, so that the list below it starts on the first screenful of a small phone. */
export const StatusHeading = ({icon, title, message}: Props) => (
  <View style={styles.heading}>
    <IconDisc icon={icon} size={72} />
    <LiveText role="heading" variant="headlineMedium" style={styles.centered}>
      {title}
    </LiveText>
    <AppText color="onSurfaceVariant" style={styles.centered}>
      {message}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  heading: {gap: spacing.sm, padding: spacing.sm},
  centered: {textAlign: 'center'},
});
