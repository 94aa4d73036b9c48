import {MAX_IMAGE_BYTE_COUNT} from '../../src/domain/catalog/catalogLimits';
import {findFullNameMentions} from '../../src/domain/cooking/ingredientMentions';
import {getNameKey, normalizeText} from '../../src/domain/text/normalizeText';
import {getRecipeFile, GLOSSARY_FILE, SETTINGS_FILE, type SourceIssue} from './sourceIssues';
import type {CatalogSource, SourceRecipe} from './sourceSchemas';

// Matched against the first bytes of the file, read as Latin-1.
const IMAGE_SIGNATURES = {webp: /^RIFF.{4}WEBP/s, jpg: /^\xff\xd8\xff/};

interface KeyedField {
  file: string;
  field: string;
  key: string;
}

const findDuplicates = (fields: KeyedField[]): SourceIssue[] => {
  const firstFields = new Map<string, KeyedField>();
  return fields.flatMap(({file, field, key}) => {
    const first = firstFields.get(key);
    firstFields.set(key, first ?? {file, field, key});
    return first ? [{file, field, message: `Duplicate of ${first.field} in ${first.file}`}] : [];
  });
};

const listFields = (file: string, listName: string, keys: string[]): KeyedField[] =>
  keys.map((key, index) => ({file, field: `${listName}[${index}]`, key}));

const checkReferences = (references: KeyedField[], {recipes}: CatalogSource): SourceIssue[] => [
  ...findDuplicates(references),
  ...references
    .filter(({key}) => !recipes.some(({id}) => id === key))
    .map(({file, field, key}) => ({file, field, message: `No recipe has the id "${key}"`})),
];

const checkIngredients = ({id, ingredients, steps}: SourceRecipe, glossaryKeys: Set<string>): SourceIssue[] => {
  const file = getRecipeFile(id);
  const names = ingredients.map(({name}) => name);
  const stepTexts = steps.map(({text}) => text);
  const mentions = findFullNameMentions(stepTexts, names).flat();
  const nameIssues = names.flatMap((name, index) => {
    const field = `ingredients[${index}].name`;
    const isMentioned = mentions.some(({ingredientIndex}) => ingredientIndex === index);
    return [
      ...(glossaryKeys.has(getNameKey(name)) ? [] : [{file, field, message: `"${name}" is not in ${GLOSSARY_FILE}`}]),
      ...(isMentioned ? [] : [{file, field, message: `No step names "${name}" in full`}]),
    ];
  });
  return [...findDuplicates(listFields(file, 'ingredients', names.map(getNameKey))), ...nameIssues];
};

const checkTimers = ({id, prepMin, cookMin, steps}: SourceRecipe): SourceIssue[] =>
  steps.flatMap(({timerMin = 0}, index) => {
    const message = `${timerMin} exceeds the total time of ${prepMin + cookMin} minutes`;
    return timerMin > prepMin + cookMin ? [{file: getRecipeFile(id), field: `steps[${index}].timerMin`, message}] : [];
  });

const checkRecipe = (recipe: SourceRecipe, source: CatalogSource, glossaryKeys: Set<string>): SourceIssue[] => {
  const file = getRecipeFile(recipe.id);
  const servedWith = listFields(file, 'servedWith', recipe.servedWith);
  return [
    ...findDuplicates(listFields(file, 'moodTags', recipe.moodTags)),
    ...checkReferences(servedWith, source),
    ...servedWith
      .filter(({key}) => key === recipe.id)
      .map(({field}) => ({file, field, message: 'A recipe cannot be served with itself'})),
    ...checkIngredients(recipe, glossaryKeys),
    ...checkTimers(recipe),
  ];
};

const checkUniqueness = (recipes: SourceRecipe[]): SourceIssue[] => [
  ...findDuplicates([
    ...recipes.map(({id, name}) => ({file: getRecipeFile(id), field: 'name', key: normalizeText(name)})),
    ...recipes.flatMap(({id, aliases}) => listFields(getRecipeFile(id), 'aliases', aliases.map(normalizeText))),
  ]),
  ...findDuplicates(
    recipes.map(({id, steps}) => ({
      file: getRecipeFile(id),
      field: 'steps',
      key: normalizeText(steps.map(({text}) => text).join(' ')),
    })),
  ),
];

const checkGlossary = ({glossary}: CatalogSource): SourceIssue[] => [
  ...findDuplicates(
    glossary.map(({singular}, index) => ({
      file: GLOSSARY_FILE,
      field: `[${index}].singular`,
      key: getNameKey(singular),
    })),
  ),
  // The app stores an entry under the key of its singular, and looks it up with either form.
  ...glossary.flatMap(({singular, plural}, index) =>
    getNameKey(singular) === getNameKey(plural)
      ? []
      : [{file: GLOSSARY_FILE, field: `[${index}].plural`, message: `"${plural}" does not match "${singular}"`}],
  ),
];

const checkImages = ({recipes, images}: CatalogSource): SourceIssue[] => {
  const issues: SourceIssue[] = [];
  const unusedFiles = new Set(images.keys());
  for (const {id} of recipes) {
    let imageCount = 0;
    for (const [extension, signature] of Object.entries(IMAGE_SIGNATURES)) {
      const file = `images/${id}.${extension}`;
      const bytes = images.get(file);
      if (!bytes) {
        continue;
      }
      imageCount += 1;
      unusedFiles.delete(file);
      if (!signature.test(bytes.toString('latin1', 0, 12))) {
        issues.push({file, message: `The content is not a .${extension} image`});
      }
      if (bytes.length > MAX_IMAGE_BYTE_COUNT) {
        issues.push({file, message: `${bytes.length} bytes exceed the limit of ${MAX_IMAGE_BYTE_COUNT}`});
      }
    }
    if (imageCount !== 1) {
      const message = `Expected one picture, images/${id}.webp or images/${id}.jpg, found ${imageCount}`;
      issues.push({file: getRecipeFile(id), message});
    }
  }
  const unusedMessage = 'Expected the name <id>.webp or <id>.jpg, with the id of a recipe';
  return [...issues, ...[...unusedFiles].map((file) => ({file, message: unusedMessage}))];
};

/** The checks that involve more than one field or file. */
export const checkSource = (source: CatalogSource): SourceIssue[] => {
  const glossaryKeys = new Set(source.glossary.map(({singular}) => getNameKey(singular)));
  return [
    ...(source.recipes.length > 0 ? [] : [{file: 'recipes', message: 'Expected at least one recipe'}]),
    ...checkReferences(listFields(SETTINGS_FILE, 'featured', source.featured), source),
    ...checkGlossary(source),
    ...checkUniqueness(source.recipes),
    ...source.recipes.flatMap((recipe) => checkRecipe(recipe, source, glossaryKeys)),
    ...checkImages(source),
  ];
};
