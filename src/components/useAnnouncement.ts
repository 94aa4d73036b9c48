import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has screen readers say `text` whenever it changes. `aria-live` does nothing on `Text`, or anywhere on iOS. */
export const useAnnouncement = (text: string, {announcesOnMount}: {announcesOnMount: boolean}) => {
  const announcedText = useRef(announcesOnMount ? null : text);
  useEffect(() => {
    if (text !== announcedText.current) {
      announcedText.current = text;
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
};
