import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useAppTheme} from '../styles/theme';
import {radii, spacing} from '../styles/tokens';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconDisc} from './IconDisc';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** Called on a tap outside and on the hardware Back button. */
  onDismiss: () => void;
  /** Buttons, stacked with the main one first. */
  children: ReactNode;
}

/** Render it only while it should show: a portal that mounts later is drawn above earlier ones. */
export const AlertDialog = ({icon, title, message, onDismiss, children}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={[styles.dialog, {backgroundColor: colors.elevation.level3}]}>
        <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
          <IconDisc icon={icon} size={56} />
          <AppText role="heading" variant="headlineMedium" style={styles.centered}>
            {title}
          </AppText>
          <AppText color="onSurfaceVariant" style={styles.centered}>
            {message}
          </AppText>
          <View style={styles.actions}>{children}</View>
        </ScrollView>
      </Modal>
    </Portal>
  );
};

const styles = StyleSheet.create({
  dialog: {width: '88%', maxWidth: 400, maxHeight: '90%', alignSelf: 'center', borderRadius: radii.sheet},
  content: {alignItems: 'center', gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.lg},
  centered: {textAlign: 'center'},
  actions: {alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md},
});
