import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {MessageState} from '../../components/MessageState';
import {LoadingState} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import type {RecipeDraft} from '../../domain/recipe/recipe';
import type {StackScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {importDraft} from '../../redux/thunks/ownRecipeThunks';
import {useAppTheme} from '../../styles/theme';
import {spacing} from '../../styles/tokens';
import {OnlineResults} from './OnlineResults';
import {useOnlineSearch} from './useOnlineSearch';

export const OnlineSearchScreen = ({navigation}: StackScreenProps<'OnlineSearch'>) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const {search, submitSearch} = useOnlineSearch();

  const submitText = () => {
    Keyboard.dismiss();
    void submitSearch(text);
  };

  const openDraft = async (draft: RecipeDraft) => {
    const recipeId = await dispatch(importDraft(draft));
    if (recipeId !== null) {
      navigation.navigate('RecipeEditor', {recipeId});
    }
  };

  const renderResults = () => {
    switch (search?.status) {
      case undefined:
        return (
          <MessageState icon="web" title={t('onlineSearch.introTitle')} message={t('onlineSearch.introMessage')} />
        );
      case 'searching':
        return <LoadingState />;
      case 'unreachable':
        return (
          <MessageState
            icon="cloud-off-outline"
            title={t('onlineSearch.unreachableTitle')}
            message={t('onlineSearch.unreachableMessage')}>
            <Button icon="refresh" label={t('common.retry')} onPress={() => void submitSearch(search.text)} />
          </MessageState>
        );
      case 'found':
        return search.drafts.length > 0 ? (
          <OnlineResults drafts={search.drafts} onImport={(draft) => void openDraft(draft)} />
        ) : (
          <MessageState
            icon="magnify"
            title={t('onlineSearch.noMatchTitle', {text: search.text})}
            message={t('onlineSearch.noMatchMessage')}
          />
        );
    }
  };

  return (
    <Screen title={t('onlineSearch.title')} onBack={navigation.goBack} keyboardBehavior="resize">
      <View style={styles.searchRow}>
        <View style={styles.field}>
          <SearchField
            value={text}
            onChangeText={setText}
            label={t('onlineSearch.label')}
            placeholder={t('onlineSearch.label')}
            onSubmit={submitText}
            autoFocus
          />
        </View>
        <IconButton
          icon="arrow-right"
          color="onPrimaryContainer"
          label={t('onlineSearch.submit')}
          disabled={text.trim() === ''}
          onPress={submitText}
          style={{backgroundColor: colors.primaryContainer}}
        />
      </View>
      {renderResults()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  searchRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.lg},
  field: {flex: 1},
});
