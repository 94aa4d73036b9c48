import type {EditorContent, IngredientRow, StepRow} from './recipeForm';

const listRowValues = (row: IngredientRow | StepRow): string[] =>
  'text' in row ? [row.text, row.timerMin] : [row.quantity, row.unit, row.name];

export const isBlankRow = (row: IngredientRow | StepRow): boolean =>
  listRowValues(row).every((value) => value.trim() === '');

export const removeBlankRows = <Row extends IngredientRow | StepRow>(rows: Row[]): Row[] =>
  rows.filter((row) => !isBlankRow(row));

const serializeContent = ({photoPath, form}: EditorContent): string =>
  JSON.stringify([
    [photoPath, form.isPickingPhoto, form.originUrl],
    [form.name, form.prepMin, form.cookMin, form.servings, form.description, form.region].map((text) => text.trim()),
    [form.category, form.difficulty, [...form.moodTags].sort()],
    removeBlankRows(form.ingredients).map(listRowValues),
    removeBlankRows(form.steps).map(listRowValues),
  ]);

/** Blank rows and row ids make no difference. */
export const isSameContent = (first: EditorContent, second: EditorContent): boolean =>
  serializeContent(first) === serializeContent(second);
