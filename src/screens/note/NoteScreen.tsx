import {useTranslation} from 'react-i18next';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import type {StackScreenProps} from '../../navigation/routes';
import {useGetNoteQuery} from '../../redux/endpoints/noteEndpoints';
import {NoteEditor} from './NoteEditor';

export const NoteScreen = ({navigation, route}: StackScreenProps<'Note'>) => {
  const {t} = useTranslation();
  const {recipeId} = route.params;
  const noteQuery = useGetNoteQuery(recipeId);
  return noteQuery.data === undefined ? (
    <Screen title={t('note.title')} onClose={navigation.goBack}>
      <QueryPlaceholder query={noteQuery} />
    </Screen>
  ) : (
    <NoteEditor recipeId={recipeId} note={noteQuery.data} />
  );
};
