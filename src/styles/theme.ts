import {DefaultTheme, useTheme, type MD3Theme} from 'react-native-paper';
import {darkColors, lightColors, type AppColors} from './colors';
import {fonts} from './typography';

type AppTheme = MD3Theme & {colors: AppColors};

// Paper's Babel plugin cannot rewrite an import of MD3LightTheme or MD3DarkTheme, which would ship every component.
export const lightTheme: AppTheme = {...DefaultTheme, colors: lightColors, fonts};
export const darkTheme: AppTheme = {...DefaultTheme, dark: true, colors: darkColors, fonts};

export const useAppTheme = () => useTheme<AppTheme>();
