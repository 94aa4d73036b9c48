import {createContext, useMemo, useRef, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView, type KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {useAnimatedRef, useReducedMotion, type AnimatedRef} from 'react-native-reanimated';
import {spacing} from '../../styles/tokens';

// The pinned Save button, and the error below the focused field.
const KEYBOARD_CLEARANCE = 104;
// Leaves room above an error for the field that it is about.
const SCROLL_TARGET_OFFSET = 150;

interface PageScroll {
  scrollableRef?: AnimatedRef<KeyboardAwareScrollViewRef>;
  scrollToView?: (view: View) => void;
}

export const PageScrollContext = createContext<PageScroll>({});

/** The scrolling page, which keeps the focused field above the keyboard. */
export const EditorPage = ({children}: {children: ReactNode}) => {
  const scrollableRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const contentRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();
  const pageScroll = useMemo(
    () => ({
      scrollableRef,
      // Window coordinates, because `measureLayout` ignores the transform that positions a sortable row.
      scrollToView: (view: View) =>
        contentRef.current?.measureInWindow((_contentX, contentY) =>
          view.measureInWindow((_x, y) =>
            scrollableRef.current?.scrollTo({
              y: Math.max(0, y - contentY - SCROLL_TARGET_OFFSET),
              animated: !isMotionReduced,
            }),
          ),
        ),
    }),
    [isMotionReduced, scrollableRef],
  );
  return (
    <KeyboardAwareScrollView
      ref={scrollableRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      // Save closes the keyboard, and scrolling back would undo the scroll to the first error.
      disableScrollOnKeyboardHide
      keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <PageScrollContext value={pageScroll}>{children}</PageScrollContext>
      </View>
    </KeyboardAwareScrollView>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.lg},
});
