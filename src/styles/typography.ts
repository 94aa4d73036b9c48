import {DefaultTheme, type MD3Theme} from 'react-native-paper';
import interRegular from '../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf';
import notoSerifBold from '../../assets/fonts/NotoSerif-Bold.ttf';

export const fontFamilies = {regular: 'Inter-Regular', semiBold: 'Inter-SemiBold', serif: 'NotoSerif-Bold'} as const;

export const FONT_ASSETS = {
  [fontFamilies.regular]: interRegular,
  [fontFamilies.semiBold]: interSemiBold,
  [fontFamilies.serif]: notoSerifBold,
};

// Each file holds one weight. With any other fontWeight, Android falls back to the system font.
const createTextStyle = (fontFamily: string, fontSize: number, lineHeight: number) =>
  ({fontFamily, fontSize, lineHeight, fontWeight: '400', letterSpacing: 0}) as const;

export const fonts: MD3Theme['fonts'] = {
  default: {...DefaultTheme.fonts.default, fontFamily: fontFamilies.regular},
  displayLarge: createTextStyle(fontFamilies.serif, 40, 52),
  displayMedium: createTextStyle(fontFamilies.semiBold, 40, 48),
  displaySmall: createTextStyle(fontFamilies.serif, 34, 44),
  headlineLarge: createTextStyle(fontFamilies.serif, 28, 36),
  headlineMedium: createTextStyle(fontFamilies.serif, 22, 30),
  headlineSmall: createTextStyle(fontFamilies.serif, 19, 26),
  titleLarge: createTextStyle(fontFamilies.serif, 22, 30),
  titleMedium: createTextStyle(fontFamilies.semiBold, 16, 22),
  titleSmall: createTextStyle(fontFamilies.semiBold, 15, 20),
  bodyLarge: createTextStyle(fontFamilies.regular, 16, 24),
  bodyMedium: createTextStyle(fontFamilies.regular, 15, 22),
  bodySmall: createTextStyle(fontFamilies.regular, 13, 18),
  labelLarge: createTextStyle(fontFamilies.semiBold, 15, 20),
  labelMedium: createTextStyle(fontFamilies.semiBold, 13, 18),
  labelSmall: createTextStyle(fontFamilies.semiBold, 12, 16),
};
