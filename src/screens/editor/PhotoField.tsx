import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Icon} from '../../components/Icon';
import {MenuSheet, type MenuItem} from '../../components/MenuSheet';
import {RecipePicture} from '../../components/RecipePicture';
import {Touchable} from '../../components/Touchable';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {openSystemSettings} from '../../redux/thunks/deviceThunks';
import {useAppTheme} from '../../styles/theme';
import {radii, spacing} from '../../styles/tokens';
import {useEditorSelector, useEditorStore} from './editorContext';
import {selectIsPickingPhoto} from './editorStore';
import {usePhotoPicking} from './usePhotoPicking';

export const PhotoField = () => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const dispatch = useAppDispatch();
  const {actions} = useEditorStore();
  const photoPath = useEditorSelector(({content}) => content.photoPath);
  const category = useEditorSelector(({content}) => content.form.category);
  const isPicking = useEditorSelector(selectIsPickingPhoto);
  const {isPermissionDenied, choosePhoto} = usePhotoPicking();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const hasPhoto = photoPath !== null;
  const label = t(hasPhoto ? 'editor.photo.change' : 'editor.photo.add');

  const sourceItems: MenuItem[] = [
    {icon: 'camera-outline', label: t('editor.photo.camera'), onPress: () => void choosePhoto('camera')},
    {icon: 'image-outline', label: t('editor.photo.gallery'), onPress: () => void choosePhoto('gallery')},
  ];
  const removeItem: MenuItem = {
    icon: 'trash-can-outline',
    label: t('editor.photo.remove'),
    isDestructive: true,
    onPress: () => actions.photoChanged(null),
  };

  return (
    <>
      <Touchable
        aria-label={label}
        aria-busy={isPicking}
        disabled={isPicking}
        onPress={() => setIsMenuVisible(true)}
        style={[styles.frame, hasPhoto ? styles.photoFrame : [styles.emptyFrame, {borderColor: colors.outline}]]}>
        {hasPhoto && <RecipePicture recipe={{photoPath, category}} style={StyleSheet.absoluteFill} />}
        <View style={[styles.caption, hasPhoto && {backgroundColor: colors.surface}]}>
          {isPicking ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon name="camera-plus-outline" color="primary" />
          )}
          <AppText variant="labelLarge" color="primary" style={styles.label}>
            {label}
          </AppText>
        </View>
      </Touchable>
      {isPermissionDenied && (
        <Banner
          icon="camera-off-outline"
          message={t('editor.photo.permissionDenied')}
          action={{label: t('common.openSystemSettings'), onPress: () => void dispatch(openSystemSettings())}}
        />
      )}
      <MenuSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t('editor.photo.title')}
        items={hasPhoto ? [...sourceItems, removeItem] : sourceItems}
      />
    </>
  );
};

const styles = StyleSheet.create({
  frame: {padding: spacing.sm, borderRadius: radii.card},
  emptyFrame: {minHeight: 92, alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderStyle: 'dashed'},
  photoFrame: {minHeight: 180, alignItems: 'flex-end', justifyContent: 'flex-end'},
  caption: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
  label: {flexShrink: 1},
});
