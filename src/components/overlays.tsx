import {NavigationContext} from '@react-navigation/native';
import {createContext, useContext, useEffect, useState, type ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

const OverlayCountContext = createContext(0);
const SetOverlayCountContext = createContext<(update: (count: number) => number) => void>(() => undefined);

/** Counts the open sheets and dialogs. It goes above Paper's provider, where portals are rendered. */
export const OverlayProvider = ({children}: {children: ReactNode}) => {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <OverlayCountContext value={overlayCount}>{children}</OverlayCountContext>
    </SetOverlayCountContext>
  );
};

/** Hides the screens from screen readers while an overlay covers them; Android has no modal flag for a view. */
export const UnderOverlays = ({children}: {children: ReactNode}) => (
  <View aria-hidden={useContext(OverlayCountContext) > 0} collapsable={false} style={styles.fill}>
    {children}
  </View>
);

/** What every sheet and dialog does while it is open. */
export const useOverlay = (isOpen: boolean, onClose: () => void) => {
  const setOverlayCount = useContext(SetOverlayCountContext);
  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      setOverlayCount((count) => count + 1);
      return () => setOverlayCount((count) => count - 1);
    }
  }, [isOpen, setOverlayCount]);

  // A portal is above the navigator, so it would also cover the screen that a timer's notification opens.
  const navigation = useContext(NavigationContext);
  useEffect(() => (isOpen ? navigation?.addListener('blur', onClose) : undefined), [isOpen, navigation, onClose]);
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});
