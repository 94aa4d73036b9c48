import {Image} from 'expo-image';
import {createContext, useContext} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import type {Category, RecipeSummary} from '../domain/recipe/recipe';
import {useAppTheme} from '../styles/theme';
import {Icon, type IconName} from './Icon';

/** Turns a stored relative path into a URI that an image can load. */
export const FileUriContext = createContext((path: string) => path);

const CATEGORY_ICONS: Record<Category, IconName> = {
  sauce: 'pot-steam-outline',
  grill: 'grill-outline',
  festive: 'party-popper',
  everyday: 'bowl-mix-outline',
  other: 'silverware-fork-knife',
};

const FADE_IN_DURATION_MS = 120;

interface Props {
  recipe: Pick<RecipeSummary, 'photoPath' | 'category'>;
  /** Gives the picture its size. */
  style: StyleProp<ViewStyle>;
  iconSize?: number;
}

/** The category's icon lies under the picture, so it also stands for a file that is missing or unreadable. */
export const RecipePicture = ({recipe: {photoPath, category}, style, iconSize = 40}: Props) => {
  const {colors} = useAppTheme();
  const getFileUri = useContext(FileUriContext);
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={[styles.frame, {backgroundColor: colors.surfaceVariant}, style]}>
      <Icon name={CATEGORY_ICONS[category]} size={iconSize} color="outline" />
      {photoPath !== null && (
        <Image
          testID="recipe-picture"
          source={{uri: getFileUri(photoPath)}}
          recyclingKey={photoPath}
          // The file is already local, and a disk cache would keep a copy of a deleted photo.
          cachePolicy="memory"
          transition={isMotionReduced ? 0 : FADE_IN_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
