import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppTheme} from '../styles/theme';
import {MAX_BAR_FONT_SCALE, spacing} from '../styles/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

export interface AppBarProps {
  title: string;
  /** Shows a back arrow. */
  onBack?: () => void;
  /** Shows a cross, for a task that the user leaves rather than a page to go back from. */
  onClose?: () => void;
  /** `AppBarAction` elements. */
  actions?: ReactNode;
}

export const AppBarAction = (props: Omit<ComponentProps<typeof IconButton>, 'color'>) => (
  <IconButton {...props} color="onAppBar" />
);

export const AppBar = ({title, onBack, onClose, actions}: AppBarProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{backgroundColor: colors.appBar, paddingTop: insets.top}}>
      <View style={styles.bar}>
        {onBack && <AppBarAction icon="arrow-left" label={t('common.back')} onPress={onBack} />}
        {onClose && <AppBarAction icon="close" label={t('common.close')} onPress={onClose} />}
        <AppText
          role={title === '' ? undefined : 'heading'}
          variant="titleLarge"
          color="onAppBar"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={[styles.title, {marginLeft: onBack || onClose ? spacing.xs : spacing.md}]}>
          {title}
        </AppText>
        {actions}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {minHeight: 64, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs},
  title: {flex: 1},
});
