import type {Ref} from 'react';
import {StyleSheet, View, type TextInput as NativeTextInput, type StyleProp, type ViewStyle} from 'react-native';
import {TextInput, type TextInputProps} from 'react-native-paper';
import {radii, spacing} from '../styles/tokens';
import {Icon} from './Icon';
import {LiveText} from './LiveText';

interface Props extends Omit<TextInputProps, 'label' | 'error' | 'mode' | 'ref'> {
  label: string;
  errorMessage?: string;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<NativeTextInput>;
}

export const FieldError = ({message}: {message: string}) => (
  <View style={styles.error}>
    <Icon name="alert-circle" size={16} color="error" />
    <LiveText role="alert" variant="bodySmall" color="error" style={styles.errorText}>
      {message}
    </LiveText>
  </View>
);

/** An outlined field with its error below it. */
export const TextField = ({label, errorMessage, containerStyle, ...inputProps}: Props) => (
  <View style={containerStyle}>
    <TextInput
      mode="outlined"
      label={label}
      aria-label={label}
      error={errorMessage !== undefined}
      outlineStyle={styles.outline}
      {...inputProps}
      style={[styles.input, inputProps.style]}
    />
    {errorMessage !== undefined && <FieldError message={errorMessage} />}
  </View>
);

const styles = StyleSheet.create({
  // The floating label takes this line height too, and a smaller one cuts the accent of "É".
  input: {lineHeight: 22},
  outline: {borderRadius: radii.control},
  errorText: {flex: 1},
  error: {flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs, marginHorizontal: spacing.xs},
});
