import type {MD3Theme} from 'react-native-paper';

/** Every Paper role is set, because Paper keeps its purple for any that is not. */
export type AppColors = MD3Theme['colors'] & {
  appBar: string;
  onAppBar: string;
  /** The disc behind a control that lies on a picture, the same in both themes. */
  pictureControl: string;
  onPictureControl: string;
  favorite: string;
  ripple: string;
};

const SHARED_COLORS = {
  onAppBar: '#FFFFFF',
  pictureControl: '#FFFFFF',
  onPictureControl: '#2A1D17',
  favorite: '#C62828',
  shadow: '#000000',
  scrim: '#000000',
};

const buildElevationColors = (color: string) => ({
  level0: 'transparent',
  level1: color,
  level2: color,
  level3: color,
  level4: color,
  level5: color,
});

export const lightColors: AppColors = {
  ...SHARED_COLORS,
  appBar: '#A5361A',
  ripple: 'rgba(42, 29, 23, 0.16)',
  primary: '#A5361A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FFDCCF',
  onPrimaryContainer: '#3D0C00',
  secondary: '#27396B',
  onSecondary: '#FFFFFF',
  secondaryContainer: '#E1E6F8',
  onSecondaryContainer: '#14214A',
  tertiary: '#705500',
  onTertiary: '#FFFFFF',
  tertiaryContainer: '#FCE9B6',
  onTertiaryContainer: '#3B2A00',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FFDAD6',
  onErrorContainer: '#410002',
  background: '#FFF9F3',
  onBackground: '#2A1D17',
  surface: '#FFFFFF',
  onSurface: '#2A1D17',
  surfaceVariant: '#F9EDE2',
  onSurfaceVariant: '#65544B',
  surfaceDisabled: 'rgba(42, 29, 23, 0.1)',
  onSurfaceDisabled: 'rgba(42, 29, 23, 0.42)',
  outline: '#8C7A70',
  outlineVariant: '#EADBD0',
  inverseSurface: '#382B24',
  inverseOnSurface: '#F9EDE2',
  inversePrimary: '#FFB59C',
  backdrop: 'rgba(26, 19, 16, 0.55)',
  elevation: buildElevationColors('#FFF9F3'),
};

export const darkColors: AppColors = {
  ...SHARED_COLORS,
  appBar: '#7E2810',
  ripple: 'rgba(243, 230, 222, 0.16)',
  primary: '#FFB59C',
  onPrimary: '#5A1800',
  primaryContainer: '#7E2810',
  onPrimaryContainer: '#FFDCCF',
  secondary: '#B7C4F0',
  onSecondary: '#14214A',
  secondaryContainer: '#2C3A66',
  onSecondaryContainer: '#E1E6F8',
  tertiary: '#E5C66D',
  onTertiary: '#3B2A00',
  tertiaryContainer: '#51400F',
  onTertiaryContainer: '#FCE9B6',
  error: '#FFB4AB',
  onError: '#690005',
  errorContainer: '#93000A',
  onErrorContainer: '#FFDAD6',
  background: '#1A1310',
  onBackground: '#F3E6DE',
  surface: '#271E19',
  onSurface: '#F3E6DE',
  surfaceVariant: '#30251F',
  onSurfaceVariant: '#D3C1B7',
  surfaceDisabled: 'rgba(243, 230, 222, 0.12)',
  onSurfaceDisabled: 'rgba(243, 230, 222, 0.42)',
  outline: '#9E8C82',
  outlineVariant: '#40332C',
  inverseSurface: '#F3E6DE',
  inverseOnSurface: '#2A1D17',
  inversePrimary: '#A5361A',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  elevation: buildElevationColors('#271E19'),
};
