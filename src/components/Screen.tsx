import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView, KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppTheme} from '../styles/theme';
import {spacing} from '../styles/tokens';
import {AppBar, type AppBarProps} from './AppBar';

interface Props extends AppBarProps {
  children: ReactNode;
  /** Pinned below the content, in a row that wraps. */
  footer?: ReactNode;
  /**
   * For screens with a text field. `resize` shrinks the screen above the keyboard; `liftFooter` moves only the
   * footer, for content that makes room for the keyboard itself.
   */
  keyboardBehavior?: 'resize' | 'liftFooter';
}

/** The frame of every screen: app bar, content, pinned footer, system insets and keyboard. */
export const Screen = ({children, footer, keyboardBehavior, ...appBarProps}: Props) => {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const frameStyle = [styles.fill, {backgroundColor: colors.background}];

  const bottomBar = footer ? (
    <View
      style={[
        styles.footer,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
          paddingBottom: spacing.md + bottomInset,
        },
      ]}>
      {footer}
    </View>
  ) : (
    <View style={{height: bottomInset}} />
  );
  const content = (
    <>
      <AppBar {...appBarProps} />
      <View style={styles.fill}>{children}</View>
      {keyboardBehavior === 'liftFooter' ? (
        <KeyboardStickyView offset={{opened: bottomInset}}>{bottomBar}</KeyboardStickyView>
      ) : (
        bottomBar
      )}
    </>
  );

  return keyboardBehavior === 'resize' ? (
    // The keyboard covers the bottom inset, so the offset takes that padding back.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={frameStyle}>
      {content}
    </KeyboardAvoidingView>
  ) : (
    <View style={frameStyle}>{content}</View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
