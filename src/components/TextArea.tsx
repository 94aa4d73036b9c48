import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {useAppTheme} from '../styles/theme';
import {radii, spacing} from '../styles/tokens';

interface Props extends Omit<TextInputProps, 'style'> {
  hasError: boolean;
}

/** A multiline field that fills its parent. */
export const TextArea = ({hasError, ...inputProps}: Props) => {
  const {colors, fonts} = useAppTheme();
  return (
    <TextInput
      multiline
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      {...inputProps}
      style={[
        styles.input,
        fonts.bodyLarge,
        {
          color: colors.onSurface,
          backgroundColor: colors.surface,
          borderColor: hasError ? colors.error : colors.outline,
        },
      ]}
    />
  );
};

const styles = StyleSheet.create({
  input: {flex: 1, padding: spacing.lg, borderWidth: 1, borderRadius: radii.control, textAlignVertical: 'top'},
});
