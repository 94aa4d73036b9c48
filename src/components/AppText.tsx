import {Text, type TextProps} from 'react-native';
import type {MD3TypescaleKey} from 'react-native-paper';
import type {AppColors} from '../styles/colors';
import {useAppTheme} from '../styles/theme';
import {MAX_HEADING_FONT_SCALE} from '../styles/tokens';

export type ColorRole = Exclude<keyof AppColors, 'elevation'>;

interface Props extends TextProps {
  variant?: `${MD3TypescaleKey}`;
  color?: ColorRole;
}

/** Text in one of the theme's type styles and color roles. */
export const AppText = ({variant = 'bodyMedium', color = 'onSurface', style, ...textProps}: Props) => {
  const theme = useAppTheme();
  const isHeading = variant.startsWith('display') || variant.startsWith('headline');
  return (
    <Text
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_FONT_SCALE : undefined}
      {...textProps}
      style={[theme.fonts[variant], {color: theme.colors[color]}, style]}
    />
  );
};
