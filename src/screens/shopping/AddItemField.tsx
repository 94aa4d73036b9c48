import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {FieldError} from '../../components/FieldError';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {cleanLine} from '../../domain/parsing/cleanText';
import {MAX_ITEM_NAME_LENGTH} from '../../domain/shopping/shoppingList';
import {countCodePoints} from '../../domain/text/countCodePoints';
import {useAppTheme} from '../../styles/theme';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../styles/tokens';

interface Props {
  /** Resolves to whether the item was saved; if not, the text stays. */
  onSubmit: (name: string) => Promise<boolean>;
}

export const AddItemField = ({onSubmit}: Props) => {
  const {t} = useTranslation();
  const {colors, fonts} = useAppTheme();
  const [text, setText] = useState('');
  const name = cleanLine(text);
  const isTooLong = countCodePoints(name) > MAX_ITEM_NAME_LENGTH;

  const submitName = async () => {
    if (name !== '' && !isTooLong && (await onSubmit(name))) {
      // The user may have started on the next item during the write.
      setText((currentText) => (currentText.startsWith(text) ? currentText.slice(text.length) : currentText));
    }
  };

  return (
    <View style={styles.container}>
      <View style={[styles.field, {backgroundColor: colors.surfaceVariant}]}>
        <Icon name="plus" />
        <TextInput
          aria-label={t('shopping.addItem')}
          placeholder={t('shopping.addItem')}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => void submitName()}
          // Keeps the keyboard open for the next item.
          submitBehavior="submit"
          enterKeyHint="done"
          style={[
            styles.input,
            {fontFamily: fonts.bodyLarge.fontFamily, fontSize: fonts.bodyLarge.fontSize, color: colors.onSurface},
          ]}
        />
        {name !== '' && (
          <IconButton
            icon="check"
            color="primary"
            label={t('shopping.submitItem')}
            disabled={isTooLong}
            onPress={() => void submitName()}
          />
        )}
      </View>
      {isTooLong && <FieldError message={t('shopping.itemTooLong', {maxLength: MAX_ITEM_NAME_LENGTH})} />}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1},
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.sheet,
  },
  input: {flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, outlineStyle: 'solid', outlineWidth: 0},
});
