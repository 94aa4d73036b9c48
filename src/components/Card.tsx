import {StyleSheet, View, type ViewProps} from 'react-native';
import {useAppTheme} from '../styles/theme';
import {radii} from '../styles/tokens';

export const Card = ({style, ...viewProps}: ViewProps) => {
  const {colors} = useAppTheme();
  return (
    <View
      {...viewProps}
      style={[styles.card, {backgroundColor: colors.surface, borderColor: colors.outlineVariant}, style]}
    />
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: radii.card, borderWidth: 1, overflow: 'hidden'},
});
