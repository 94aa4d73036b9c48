import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withSequence, withTiming} from 'react-native-reanimated';
import {useAppTheme} from '../styles/theme';
import {MIN_TOUCH_SIZE, MOTION_DURATION_MS, radii, spacing} from '../styles/tokens';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  recipeName: string;
  isFavorite: boolean;
  onPress: () => void;
}

/** The heart in the top right corner of its parent, which holds a picture. */
export const FavoriteButton = ({recipeName, isFavorite, onPress}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));

  const handlePress = () => {
    const timing = {duration: MOTION_DURATION_MS / 2};
    scale.set(withSequence(withTiming(1.2, timing), withTiming(1, timing)));
    onPress();
  };

  return (
    <Touchable
      role="switch"
      aria-label={t('favorites.toggle', {recipeName})}
      aria-checked={isFavorite}
      onPress={handlePress}
      style={styles.target}>
      <Animated.View style={[styles.disc, {backgroundColor: colors.pictureControl}, scaleStyle]}>
        <Icon
          name={isFavorite ? 'heart' : 'heart-outline'}
          size={22}
          color={isFavorite ? 'favorite' : 'onPictureControl'}
        />
      </Animated.View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {width: 38, height: 38, borderRadius: radii.round, alignItems: 'center', justifyContent: 'center'},
});
