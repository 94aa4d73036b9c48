import type {ReactNode} from 'react';
import {TouchableRipple, type TouchableRippleProps} from 'react-native-paper';

type Props = Omit<TouchableRippleProps, 'children'> & {children: ReactNode};

/** A button, unless `role` says otherwise, whose ripple is clipped to its own corners. */
export const Touchable = ({children, ...touchableProps}: Props) => (
  <TouchableRipple role="button" borderless {...touchableProps}>
    <>{children}</>
  </TouchableRipple>
);
