import {bindActionCreators, configureStore, createSlice, Tuple, type PayloadAction} from '@reduxjs/toolkit';
import {isSameContent} from '../../domain/editor/compareContent';
import type {FormError} from '../../domain/editor/parseRecipeForm';
import type {
  EditorContent,
  FieldKey,
  IngredientRow,
  RecipeForm,
  RowFieldName,
  RowListName,
  StepRow,
  TextFieldName,
} from '../../domain/editor/recipeForm';

export interface EditorState {
  recipeId: string;
  content: EditorContent;
  /** The saved recipe, or the empty form. A draft exists only while `content` differs from it. */
  baseContent: EditorContent;
  /** The last `content` that reached the database. */
  storedContent: EditorContent;
  /** From the last Save; each stays until its field changes. */
  errors: FormError[];
  /** The error to scroll to. */
  firstError: FormError | null;
  /** The row that takes the focus when it appears. */
  addedRowId: string | null;
}

export interface RowReference {
  listName: RowListName;
  rowId: string;
}

type Row = IngredientRow | StepRow;
type Choices = Pick<RecipeForm, 'category' | 'difficulty' | 'moodTags' | 'isPickingPhoto'>;

const getRows = (state: EditorState, listName: RowListName): Row[] => state.content.form[listName];

export const findRow = (state: EditorState, {listName, rowId}: RowReference): Row | undefined =>
  getRows(state, listName).find(({id}) => id === rowId);

export const selectHasDraft = ({content, baseContent}: EditorState): boolean => !isSameContent(content, baseContent);

export const selectIsPickingPhoto = ({content}: EditorState): boolean => content.form.isPickingPhoto === true;

const clearErrors = (state: EditorState, fieldKeys: FieldKey[]) => {
  state.errors = state.errors.filter(({fieldKey}) => !fieldKeys.includes(fieldKey));
};

const createEditorSlice = (initialState: EditorState) =>
  createSlice({
    name: 'editor',
    initialState,
    reducers: {
      textChanged: (state, {payload: {fieldName, text}}: PayloadAction<{fieldName: TextFieldName; text: string}>) => {
        state.content.form[fieldName] = text;
        clearErrors(state, [fieldName]);
      },
      choicesChanged: (state, {payload}: PayloadAction<Partial<Choices>>) => {
        Object.assign(state.content.form, payload);
      },
      photoChanged: (state, {payload}: PayloadAction<string | null>) => {
        state.content.photoPath = payload;
      },
      rowTextChanged: (state, {payload}: PayloadAction<RowReference & {fieldName: RowFieldName; text: string}>) => {
        Object.assign(findRow(state, payload) ?? {}, {[payload.fieldName]: payload.text});
        clearErrors(state, [`${payload.rowId}.${payload.fieldName}`, payload.listName]);
      },
      rowAdded: (state, {payload: {listName, row}}: PayloadAction<{listName: RowListName; row: Row}>) => {
        getRows(state, listName).push(row);
        state.addedRowId = row.id;
      },
      rowRestored: (state, {payload}: PayloadAction<{listName: RowListName; row: Row; index: number}>) => {
        getRows(state, payload.listName).splice(payload.index, 0, payload.row);
      },
      rowRemoved: (state, {payload: {listName, index}}: PayloadAction<{listName: RowListName; index: number}>) => {
        getRows(state, listName).splice(index, 1);
        clearErrors(state, [listName]);
      },
      stepMoved: (state, {payload: {fromIndex, toIndex}}: PayloadAction<{fromIndex: number; toIndex: number}>) => {
        const {steps} = state.content.form;
        steps.splice(toIndex, 0, ...steps.splice(fromIndex, 1));
      },
      contentStored: (state, {payload}: PayloadAction<EditorContent>) => {
        state.storedContent = payload;
      },
      saveRefused: (state, {payload}: PayloadAction<FormError[]>) => {
        state.errors = payload;
        state.firstError = payload[0] ?? null;
      },
    },
  });

/** A store of its own, so that a keystroke runs no selector of the screens below the editor. */
export const createEditorStore = (recipeId: string, content: EditorContent, baseContent: EditorContent) => {
  const {reducer, actions} = createEditorSlice({
    recipeId,
    content,
    baseContent,
    storedContent: content,
    errors: [],
    firstError: null,
    addedRowId: null,
  });
  const store = configureStore({reducer, middleware: () => new Tuple()});
  return {...store, actions: bindActionCreators(actions, store.dispatch)};
};

export type EditorStore = ReturnType<typeof createEditorStore>;
