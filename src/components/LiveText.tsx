import type {ComponentProps} from 'react';
import {AppText} from './AppText';
import {useAnnouncement} from './useAnnouncement';

/** Text that is announced when it changes, and also when it appears if it has a `role`. */
export const LiveText = (props: ComponentProps<typeof AppText> & {children: string}) => {
  useAnnouncement(props.children, {announcesOnMount: props.role !== undefined});
  return <AppText {...props} />;
};
