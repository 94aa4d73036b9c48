import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {TextInput, type TextInputProps} from 'react-native-paper';
import {radii} from '../styles/tokens';

interface Props extends Omit<TextInputProps, 'label' | 'error' | 'mode' | 'ref'> {
  label: string;
  containerStyle?: StyleProp<ViewStyle>;
}

export const TextField = ({label, containerStyle, ...inputProps}: Props) => (
  <View style={containerStyle}>
    <TextInput
      mode="outlined"
      label={label}
      aria-label={label}
      outlineStyle={styles.outline}
      {...inputProps}
      style={[styles.input, inputProps.style]}
    />
  </View>
);

const styles = StyleSheet.create({
  // The floating label takes this line height too, and a smaller one cuts the accent of "É".
  input: {lineHeight: 22},
  outline: {borderRadius: radii.control},
});
