import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, spacing} from '../styles/tokens';
import {AppText} from './AppText';
import {Button} from './Button';

interface Props {
  title: string;
  /** A control at the end of the line; it wraps below a long title. */
  children?: ReactNode;
}

export const SectionHeader = ({title, children}: Props) => (
  <View style={styles.header}>
    <AppText role="heading" variant="headlineSmall" style={styles.title}>
      {title}
    </AppText>
    {children}
  </View>
);

/** A text button for a `SectionHeader`, whose label lines up with the page's edge. */
export const SectionLink = (props: Omit<ComponentProps<typeof Button>, 'variant' | 'style'>) => (
  <Button {...props} variant="text" style={styles.link} />
);

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  title: {flexShrink: 1},
  link: {marginHorizontal: -spacing.md},
});
