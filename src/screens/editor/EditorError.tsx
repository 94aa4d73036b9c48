import {useContext, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FieldError} from '../../components/FieldError';
import type {FormError} from '../../domain/editor/parseRecipeForm';
import type {FieldKey} from '../../domain/editor/recipeForm';
import {useEditorSelector} from './editorContext';
import {PageScrollContext} from './EditorPage';

export const useFieldError = (fieldKey: FieldKey): FormError | undefined =>
  useEditorSelector(({errors}) => errors.find((error) => error.fieldKey === fieldKey));

const ErrorMessage = ({error}: {error: FormError}) => {
  const {t} = useTranslation();
  const {scrollToView} = useContext(PageScrollContext);
  const viewRef = useRef<View>(null);
  const isFirstError = useEditorSelector(({firstError}) => firstError === error);
  // Each Save makes a new `error` object, so the same mistake scrolls again.
  useEffect(() => {
    if (isFirstError && viewRef.current) {
      scrollToView?.(viewRef.current);
    }
  }, [error, isFirstError, scrollToView]);
  return (
    <View ref={viewRef} collapsable={false}>
      <FieldError message={t(`editor.error.${error.reason}`, {...error.values})} />
    </View>
  );
};

/** Apart from its field, so that a narrow field's message takes the width of the row. */
export const EditorError = ({fieldKey}: {fieldKey: FieldKey}) => {
  const error = useFieldError(fieldKey);
  return error && <ErrorMessage error={error} />;
};
