import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import {TextInput} from 'react-native-paper';
import {TextField} from '../../components/TextField';
import type {FieldKey, RowFieldName, TextFieldName} from '../../domain/editor/recipeForm';
import {useAppTheme} from '../../styles/theme';
import {useEditorSelector, useEditorStore} from './editorContext';
import {useFieldError} from './EditorError';
import {findRow, type RowReference} from './editorStore';

interface InputProps extends Omit<ComponentProps<typeof TextField>, 'value' | 'onChangeText'> {
  /** In a wrapping row: the narrowest width at the default text size, and the share of the space left over. */
  flex?: {basis: number; grow: number};
  /** A whole number of minutes, with the unit after it. */
  isMinutes?: boolean;
  /** One line of text that wraps instead of scrolling out of sight. */
  isWrapping?: boolean;
}

const NEXT_FIELD_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} as const;

const EditorInput = ({
  fieldKey,
  flex,
  isMinutes = false,
  isWrapping = false,
  ...fieldProps
}: InputProps & {fieldKey: FieldKey; value: string; onChangeText: (text: string) => void}) => {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {colors} = useAppTheme();
  const errorColor = useFieldError(fieldKey) && colors.error;
  return (
    <TextField
      outlineColor={errorColor}
      activeOutlineColor={errorColor}
      autoComplete="off"
      containerStyle={flex && {flexBasis: flex.basis * fontScale, flexGrow: flex.grow, flexShrink: 1}}
      {...(!fieldProps.multiline && NEXT_FIELD_PROPS)}
      {...(isWrapping && {multiline: true, scrollEnabled: false})}
      {...(isMinutes && {inputMode: 'numeric', right: <TextInput.Affix text={t('editor.minutes')} />})}
      {...fieldProps}
    />
  );
};

// Each input subscribes to its own text, so a keystroke renders no other.

export const FormInput = ({fieldName, ...inputProps}: Omit<InputProps, 'label'> & {fieldName: TextFieldName}) => {
  const {t} = useTranslation();
  const {actions} = useEditorStore();
  const value = useEditorSelector(({content}) => content.form[fieldName]);
  const label = t(`editor.field.${fieldName}`);
  return (
    <EditorInput
      {...inputProps}
      fieldKey={fieldName}
      label={label}
      aria-label={inputProps.isMinutes ? t('editor.minutesLabel', {label}) : label}
      value={value}
      onChangeText={(text) => actions.textChanged({fieldName, text})}
    />
  );
};

export const RowInput = ({
  row,
  fieldName,
  ...inputProps
}: InputProps & {row: RowReference; fieldName: RowFieldName}) => {
  const {actions} = useEditorStore();
  const value = useEditorSelector((state) => {
    const fields: Partial<Record<RowFieldName, string>> | undefined = findRow(state, row);
    return fields?.[fieldName] ?? '';
  });
  return (
    <EditorInput
      {...inputProps}
      fieldKey={`${row.rowId}.${fieldName}`}
      value={value}
      onChangeText={(text) => actions.rowTextChanged({...row, fieldName, text})}
    />
  );
};
