import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../styles/theme';
import {radii, spacing} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface Props {
  text: string;
  onEdit: () => void;
}

export const NotePanel = ({text, onEdit}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  return (
    <View style={[styles.card, {backgroundColor: colors.tertiaryContainer}]}>
      <View style={styles.header}>
        <Icon name="note-text-outline" size={20} color="onTertiaryContainer" />
        <AppText role="heading" variant="titleSmall" color="onTertiaryContainer" style={styles.title}>
          {t('note.title')}
        </AppText>
        <IconButton icon="pencil-outline" color="onTertiaryContainer" label={t('note.edit')} onPress={onEdit} />
      </View>
      <AppText color="onTertiaryContainer" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: radii.card, paddingLeft: spacing.lg, paddingBottom: spacing.lg},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
  text: {paddingRight: spacing.lg},
});
