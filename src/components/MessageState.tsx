import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../styles/tokens';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconDisc} from './IconDisc';
import {LiveText} from './LiveText';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that resolve the state. */
  children?: ReactNode;
}

/** An empty or error state that fills the screen, and scrolls when the text is large. */
export const MessageState = ({icon, title, message, children}: Props) => (
  <ScrollView contentContainerStyle={styles.page} keyboardShouldPersistTaps="handled">
    <View style={styles.block}>
      <IconDisc icon={icon} size={112} />
      <LiveText role="heading" variant="headlineMedium" style={styles.title}>
        {title}
      </LiveText>
      <AppText color="onSurfaceVariant" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  </ScrollView>
);

const styles = StyleSheet.create({
  page: {flexGrow: 1, justifyContent: 'center'},
  block: {alignItems: 'center', gap: spacing.sm, paddingHorizontal: 32, paddingVertical: spacing.xl},
  title: {marginTop: spacing.md, textAlign: 'center'},
  message: {textAlign: 'center'},
  actions: {alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.lg},
});
