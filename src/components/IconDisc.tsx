import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../styles/theme';
import {Icon, type IconName} from './Icon';

export const IconDisc = ({icon, size}: {icon: IconName; size: number}) => {
  const {colors} = useAppTheme();
  return (
    <View
      style={[
        styles.disc,
        {width: size, height: size, borderRadius: size / 2, backgroundColor: colors.primaryContainer},
      ]}>
      <Icon name={icon} size={size / 2} color="primary" />
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {alignSelf: 'center', alignItems: 'center', justifyContent: 'center'},
});
