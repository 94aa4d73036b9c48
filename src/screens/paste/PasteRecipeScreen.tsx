import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {LeaveGuard} from '../../components/LeaveGuard';
import {Screen} from '../../components/Screen';
import {TextArea} from '../../components/TextArea';
import {parseRecipeText} from '../../domain/parsing/parseRecipeText';
import {MAX_PASTED_TEXT_LENGTH} from '../../domain/recipe/recipeLimits';
import {countCodePoints} from '../../domain/text/countCodePoints';
import type {StackScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {importDraft} from '../../redux/thunks/ownRecipeThunks';
import {spacing} from '../../styles/tokens';

export const PasteRecipeScreen = ({navigation}: StackScreenProps<'PasteRecipe'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isKeyboardVisible = useKeyboardState(({isVisible}) => isVisible);
  const [text, setText] = useState('');
  const conversionStatus = useRef<'idle' | 'running' | 'done'>('idle');
  const hasText = text.trim() !== '';
  const isTooLong = text.length > MAX_PASTED_TEXT_LENGTH && countCodePoints(text) > MAX_PASTED_TEXT_LENGTH;

  const convertText = async () => {
    if (conversionStatus.current !== 'idle') {
      return;
    }
    conversionStatus.current = 'running';
    const recipeId = await dispatch(importDraft(parseRecipeText(text)));
    conversionStatus.current = recipeId === null ? 'idle' : 'done';
    if (recipeId !== null) {
      navigation.replace('RecipeEditor', {recipeId});
    }
  };

  return (
    <Screen
      title={t('paste.title')}
      onClose={navigation.goBack}
      keyboardBehavior="resize"
      footer={
        <Button
          label={t('paste.convert')}
          icon="auto-fix"
          disabled={!hasText || isTooLong}
          onPress={() => void convertText()}
          style={styles.convertButton}
        />
      }>
      <View style={styles.page}>
        {/* On a small phone the hint and the keyboard together would leave no room for the field. */}
        {!isKeyboardVisible && <AppText color="onSurfaceVariant">{t('paste.hint')}</AppText>}
        <TextArea
          aria-label={t('paste.label')}
          value={text}
          onChangeText={setText}
          placeholder={t('paste.placeholder')}
          autoCorrect={false}
          hasError={isTooLong}
        />
        {isTooLong && <FieldError message={t('paste.tooLong', {max: MAX_PASTED_TEXT_LENGTH})} />}
      </View>
      <LeaveGuard
        isActive={hasText}
        ensureTextSaved={() => conversionStatus.current === 'done'}
        message={t('paste.leaveMessage')}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1, gap: spacing.md, padding: spacing.lg},
  convertButton: {flex: 1},
});
