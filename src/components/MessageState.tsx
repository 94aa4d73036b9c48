import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../styles/tokens';
import {StatusHeading, type StatusContent} from './StatusHeading';

interface Props extends StatusContent {
  /** The buttons that resolve the state. */
  children?: ReactNode;
}

/** An empty or error state that fills the screen, and scrolls when the text is large. */
export const MessageState = ({children, ...content}: Props) => (
  <ScrollView contentContainerStyle={styles.page} keyboardShouldPersistTaps="handled">
    <StatusHeading {...content} discSize={112} />
    <View style={styles.actions}>{children}</View>
  </ScrollView>
);

const styles = StyleSheet.create({
  page: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: 32, paddingVertical: spacing.xl},
  actions: {gap: spacing.sm, marginTop: spacing.lg},
});
