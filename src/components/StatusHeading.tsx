import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/tokens';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconDisc} from './IconDisc';
import {useAnnouncement} from './useAnnouncement';

// Leaves room on a small phone's first screenful for a list below the heading.
const DEFAULT_DISC_SIZE = 72;

export interface StatusContent {
  icon: IconName;
  title: string;
  message: string;
}

/** An icon disc above a title and a message, which screen readers announce. */
export const StatusHeading = ({
  icon,
  title,
  message,
  discSize = DEFAULT_DISC_SIZE,
}: StatusContent & {discSize?: number}) => {
  useAnnouncement(`${title}. ${message}`, {announcesOnMount: true});
  return (
    <View style={styles.heading}>
      <IconDisc icon={icon} size={discSize} />
      <AppText role="heading" variant="headlineMedium" style={styles.title}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {gap: spacing.sm, paddingVertical: spacing.sm},
  title: {marginTop: spacing.xs, textAlign: 'center'},
  message: {textAlign: 'center'},
});
