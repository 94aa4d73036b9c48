import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../styles/tokens';

/** One row of chips that scrolls sideways, through the page's padding to the screen's edges. */
export const ChipScroller = ({children}: {children: ReactNode}) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scroller}
    contentContainerStyle={styles.content}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  scroller: {marginHorizontal: -spacing.lg},
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
