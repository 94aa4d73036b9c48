import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import {useAppTheme} from '../styles/theme';
import type {ColorRole} from './AppText';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT_ASSETS = MaterialCommunityIcons.font;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control around it carries the label. */
export const Icon = ({name, size = 24, color = 'onSurfaceVariant'}: Props) => {
  const {colors} = useAppTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
};
