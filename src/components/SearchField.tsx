import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {useAppTheme} from '../styles/theme';
import {MIN_TOUCH_SIZE, radii, spacing} from '../styles/tokens';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  /** For screen readers. */
  label: string;
  placeholder: string;
  /** Called by the keyboard's search key. */
  onSubmit?: () => void;
  autoFocus?: boolean;
}

/** A pill-shaped field with a button that clears it. */
export const SearchField = ({value, onChangeText, label, placeholder, onSubmit, autoFocus}: Props) => {
  const {t} = useTranslation();
  const {colors, fonts} = useAppTheme();
  const inputRef = useRef<TextInput>(null);
  const {fontFamily, fontSize} = fonts.bodyLarge;
  const clearText = () => {
    onChangeText('');
    inputRef.current?.focus();
  };
  return (
    <View style={[styles.pill, {backgroundColor: colors.surfaceVariant}]}>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={() => onSubmit?.()}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        // Keyboard dictionaries replace dish names such as "gboma" and "amiwo".
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, {fontFamily, fontSize, color: colors.onSurface}]}
      />
      <View style={styles.icon}>
        <Icon name="magnify" color="onSurface" />
      </View>
      {value !== '' && (
        <IconButton icon="close" label={t('search.clearQuery')} onPress={clearText} style={styles.clearButton} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {justifyContent: 'center', borderRadius: radii.round},
  // The input fills the pill, under both icons, so that a tap anywhere focuses it.
  input: {
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    paddingHorizontal: MIN_TOUCH_SIZE + spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
  },
  icon: {position: 'absolute', left: spacing.lg, pointerEvents: 'none'},
  clearButton: {position: 'absolute', right: spacing.xs},
});
