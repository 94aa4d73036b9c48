import {useEffect, useRef, type ComponentProps} from 'react';
import {AccessibilityInfo} from 'react-native';
import {AppText} from './AppText';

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

/** Text that is announced when it changes, and also when it appears if it has a `role`. */
export const LiveText = (props: ComponentProps<typeof AppText> & {children: string}) => {
  useAnnouncement(props.children, {announcesOnMount: props.role !== undefined});
  return <AppText {...props} />;
};
