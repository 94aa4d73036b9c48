import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppTheme} from '../styles/theme';
import {radii, spacing} from '../styles/tokens';
import {useOverlay} from './overlays';
import {StatusHeading, type StatusContent} from './StatusHeading';
import {useIsPastDoubleTap} from './useIsPastDoubleTap';

const MAX_WIDTH = 400;

interface Props extends StatusContent {
  /** Called on a tap outside and on the hardware Back button. */
  onDismiss: () => void;
  /** Buttons, stacked with the main one first. */
  children: ReactNode;
}

/** Render it only while it should show: a portal that mounts later is drawn above earlier ones. */
export const AlertDialog = ({onDismiss, children, ...content}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isPastDoubleTap = useIsPastDoubleTap();
  useOverlay(true, onDismiss);
  // On iOS, Paper nests two views, and a percentage would apply to the content's own size.
  const sizeStyle = {width: Math.min(0.88 * width, MAX_WIDTH), maxHeight: 0.9 * (height - insets.top - insets.bottom)};
  return (
    <Portal>
      <Modal
        visible
        dismissable={isPastDoubleTap}
        dismissableBackButton
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={[styles.dialog, sizeStyle, {backgroundColor: colors.elevation.level3}]}>
        <View role="alertdialog" aria-label={content.title} style={styles.frame}>
          <ScrollView contentContainerStyle={styles.content}>
            <StatusHeading {...content} discSize={56} />
          </ScrollView>
          <View testID="dialog-actions" style={[styles.actions, {pointerEvents: isPastDoubleTap ? 'auto' : 'none'}]}>
            {children}
          </View>
        </View>
      </Modal>
    </Portal>
  );
};

const styles = StyleSheet.create({
  dialog: {alignSelf: 'center', borderRadius: radii.sheet},
  frame: {flexShrink: 1},
  content: {paddingHorizontal: spacing.xl, paddingTop: spacing.lg},
  actions: {gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.md, paddingBottom: spacing.lg},
});
