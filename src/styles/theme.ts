import {MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme} from 'react-native-paper';
import {darkColors, lightColors, type AppColors} from './colors';
import {fonts} from './typography';

export type AppTheme = MD3Theme & {colors: AppColors};

export const lightTheme: AppTheme = {...MD3LightTheme, colors: lightColors, fonts};
export const darkTheme: AppTheme = {...MD3DarkTheme, colors: darkColors, fonts};

export const useAppTheme = () => useTheme<AppTheme>();
