import {useId, useState} from 'react';
import {Provider} from 'react-redux';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {buildSavedContent} from '../../domain/editor/buildForm';
import {getLanguage} from '../../i18n/i18n';
import type {StackScreenProps} from '../../navigation/routes';
import {useGetEditorRecordsQuery, type EditorRecords} from '../../redux/endpoints/ownRecipeEndpoints';
import {EditorContext} from './editorContext';
import {createEditorStore} from './editorStore';
import {RecipeEditor} from './RecipeEditor';

type Props = StackScreenProps<'RecipeEditor'>;

const EditorSession = ({navigation, route, records: {recipe, draft}}: Props & {records: EditorRecords}) => {
  const [store] = useState(() => {
    const baseContent = buildSavedContent(recipe, getLanguage());
    const {photoPath, form} = draft ?? baseContent;
    return createEditorStore(route.params.recipeId, {photoPath, form}, baseContent);
  });
  return (
    <Provider context={EditorContext} store={store}>
      <RecipeEditor hasSavedRecipe={recipe !== null} isResumed={draft !== null} navigation={navigation} />
    </Provider>
  );
};

export const RecipeEditorScreen = ({navigation, route}: Props) => {
  const {recipeId} = route.params;
  const recordsQuery = useGetEditorRecordsQuery({recipeId, sessionId: useId()});
  const records = recordsQuery.currentData;
  return records ? (
    <EditorSession key={recipeId} navigation={navigation} route={route} records={records} />
  ) : (
    <Screen title="" onClose={navigation.goBack}>
      <QueryPlaceholder query={recordsQuery} />
    </Screen>
  );
};
