import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {Portal} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppTheme} from '../styles/theme';
import {MIN_TOUCH_SIZE, MOTION_DURATION_MS, radii, spacing} from '../styles/tokens';
import {IconButton} from './IconButton';
import {LiveText} from './LiveText';
import {useOverlay} from './overlays';

interface Props {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  /** Beside the title, before the close button. */
  headerAction?: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Rendered in a portal, outside the screen's navigation context, and only while the sheet is on display. */
  children: ReactNode;
}

/**
 * The only user of react-native-modal. It draws in a portal rather than a native modal, so that snackbars and
 * the timer alert appear above it, and so that iOS can present a picker or the share sheet while it closes.
 */
export const Sheet = ({isVisible, onClose, title, headerAction, footer, children}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const durationMs = useReducedMotion() ? 1 : MOTION_DURATION_MS;
  // Stays true through the closing animation.
  const [isMounted, setIsMounted] = useState(false);
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }
  useOverlay(isVisible, onClose);

  if (!isMounted) {
    return null;
  }
  return (
    <Portal>
      <Modal
        isVisible={isVisible}
        coverScreen={false}
        onBackButtonPress={onClose}
        onModalHide={() => setIsMounted(false)}
        backdropOpacity={1}
        backdropColor={colors.backdrop}
        customBackdrop={
          <Pressable aria-hidden onPress={onClose} style={[styles.backdrop, {backgroundColor: colors.backdrop}]} />
        }
        animationInTiming={durationMs}
        animationOutTiming={durationMs}
        backdropTransitionInTiming={durationMs}
        backdropTransitionOutTiming={durationMs}
        useNativeDriver
        useNativeDriverForBackdrop
        style={[styles.modal, {paddingTop: insets.top + spacing.xl}]}>
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, {backgroundColor: colors.elevation.level3, paddingBottom: insets.bottom}]}>
          <View style={styles.header}>
            <LiveText role="heading" variant="headlineSmall" numberOfLines={2} style={styles.title}>
              {title}
            </LiveText>
            {headerAction}
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </Modal>
    </Portal>
  );
};

const styles = StyleSheet.create({
  modal: {margin: 0, justifyContent: 'flex-end'},
  backdrop: {flex: 1},
  sheet: {flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet},
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
  },
  title: {flex: 1, minWidth: 0},
  content: {paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.lg},
  footer: {gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.lg},
});
