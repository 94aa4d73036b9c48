import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppBarAction} from '../../components/AppBar';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {LeaveGuard} from '../../components/LeaveGuard';
import {Screen} from '../../components/Screen';
import {TextArea} from '../../components/TextArea';
import {MAX_NOTE_LENGTH, type Note} from '../../domain/note/note';
import {countCodePoints} from '../../domain/text/countCodePoints';
import {noteApi} from '../../redux/endpoints/noteEndpoints';
import {useGetRecipeQuery} from '../../redux/endpoints/recipeEndpoints';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {showUndoSnackbar} from '../../redux/slices/snackbarSlice';
import {spacing} from '../../styles/tokens';

const {saveNote} = noteApi.endpoints;

interface Props {
  recipeId: string;
  note: Note | null;
}

export const NoteEditor = ({recipeId, note}: Props) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {data: recipe} = useGetRecipeQuery(recipeId);
  const [text, setText] = useState(note?.text ?? '');
  const [isSaved, setIsSaved] = useState(false);
  const length = countCodePoints(text);
  const excessLength = length - MAX_NOTE_LENGTH;

  // In an effect, so that the leave guard is off by the time the screen leaves.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const saveText = async (newText: string) => {
    const {error} = await dispatch(saveNote.initiate({recipeId, text: newText, updatedAt: new Date().toISOString()}));
    if (error) {
      return;
    }
    if (note && newText.trim() === '') {
      dispatch(showUndoSnackbar(t('note.deleted'), () => void dispatch(saveNote.initiate(note))));
    }
    setIsSaved(true);
  };

  return (
    <Screen
      title={t('note.title')}
      onClose={() => navigation.goBack()}
      actions={
        note && <AppBarAction icon="trash-can-outline" label={t('note.delete')} onPress={() => void saveText('')} />
      }
      keyboardBehavior="resize"
      footer={
        <Button
          label={t('common.save')}
          icon="check"
          disabled={excessLength > 0}
          onPress={() => void saveText(text)}
          style={styles.saveButton}
        />
      }>
      <View style={styles.page}>
        <View style={styles.header}>
          <AppText variant="headlineSmall" numberOfLines={1} style={styles.recipeName}>
            {recipe?.name}
          </AppText>
          <AppText variant="bodySmall" color={excessLength > 0 ? 'error' : 'onSurfaceVariant'}>
            {t('note.counter', {length, maxLength: MAX_NOTE_LENGTH})}
          </AppText>
        </View>
        <TextArea
          aria-label={t('note.title')}
          value={text}
          onChangeText={setText}
          placeholder={t('note.placeholder')}
          autoFocus
          hasError={excessLength > 0}
        />
        {excessLength > 0 && <FieldError message={t('note.tooLong', {count: excessLength})} />}
      </View>
      <LeaveGuard isActive={!isSaved && text.trim() !== (note?.text ?? '').trim()} message={t('note.discardMessage')} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1, gap: spacing.sm, padding: spacing.lg},
  header: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.md},
  recipeName: {flex: 1},
  saveButton: {flex: 1},
});
