import {mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {stringify} from 'yaml';
import {buildSampleCatalog, buildSampleImage, SAMPLE_SAUCE, SAMPLE_SIDE} from '../../dev/catalogHost/sampleCatalog';
import {buildCatalog, writeCatalogFiles} from './buildCatalog';

const SAUCE_FILE = 'recipes/gboma-dessi.yaml';
const SAUCE_IMAGE = 'images/gboma-dessi.webp';
const {glossary = []} = buildSampleCatalog();

const formatRecipe = (recipe: object) => stringify({...recipe, id: undefined});
const SAUCE_TEXT = formatRecipe(SAMPLE_SAUCE);

/** A `null` content leaves the file out. */
type SourceFiles = Record<string, string | Buffer | null>;

const SOURCE_FILES: SourceFiles = {
  'catalog.yaml': 'version: 3\nfeatured: [pate-blanche]',
  'ingredients.yaml': stringify(glossary),
  [SAUCE_FILE]: SAUCE_TEXT,
  'recipes/pate-blanche.yaml': formatRecipe(SAMPLE_SIDE),
  [SAUCE_IMAGE]: buildSampleImage('sauce'),
  'images/pate-blanche.webp': buildSampleImage('side'),
};

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'wadunu-source-'));

const writeDirectory = (files: SourceFiles) => {
  const directory = mkdtempSync(path.join(rootDirectory, 'case-'));
  const entries = Object.entries(files).flatMap(([file, content]): [string, Buffer][] =>
    content === null ? [] : [[file, typeof content === 'string' ? Buffer.from(content) : content]],
  );
  writeCatalogFiles(new Map(entries), directory);
  return directory;
};

const buildWithFiles = (overrides: SourceFiles = {}) => buildCatalog(writeDirectory({...SOURCE_FILES, ...overrides}));

afterAll(() => rmSync(rootDirectory, {recursive: true}));

describe('buildCatalog', () => {
  it('publishes the version, the recipes with the featured ones first, and the glossary', () => {
    const content: unknown = JSON.parse(String(buildWithFiles().get('catalog.json')));

    expect(content).toEqual({version: 3, recipes: [SAMPLE_SIDE, SAMPLE_SAUCE], glossary});
  });

  it.each([
    ['no change', {}],
    ['a byte order mark and CRLF', {[SAUCE_FILE]: `\ufeff${SAUCE_TEXT.replaceAll('\n', '\r\n')}`}],
    ['decomposed accents', {[SAUCE_FILE]: SAUCE_TEXT.normalize('NFD')}],
    ['hidden files', {'recipes/.DS_Store': 'x', 'images/.DS_Store': 'x'}],
  ])('gives the same bytes with %s', (_description, overrides) => {
    expect([...buildWithFiles(overrides)]).toEqual([...buildWithFiles()]);
  });

  it('accepts a JPEG photograph in place of the illustration', () => {
    const photograph = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

    const files = buildWithFiles({[SAUCE_IMAGE]: null, 'images/gboma-dessi.jpg': photograph});

    expect(files.get('images/gboma-dessi.jpg')).toEqual(photograph);
  });

  it.each([
    [{difficulty: 4}, 'difficulty: Invalid option'],
    [{cookMinutes: 4}, 'Unrecognized key: "cookMinutes"'],
    [{moodTags: ['spicy', 'umami']}, 'moodTags[1]: Invalid option'],
    [{moodTags: ['spicy', 'spicy']}, 'moodTags[1]: Duplicate of moodTags[0]'],
    [{aliases: ['PATE-BLANCHE']}, 'aliases[0]: Duplicate of name in recipes/pate-blanche.yaml'],
    [{servedWith: ['ablo']}, 'servedWith[0]: No recipe has the id "ablo"'],
    [{servedWith: ['gboma-dessi']}, 'servedWith[0]: A recipe cannot be served with itself'],
    [{ingredients: [{name: 'feuilles'}]}, 'ingredients[0].name: "feuilles" is not in ingredients.yaml'],
    [{ingredients: [{name: 'eau'}]}, 'ingredients[0].name: No step names "eau" in full'],
    [{ingredients: [{name: 'tomate'}, {name: 'tomates'}]}, 'ingredients[1]: Duplicate of ingredients[0]'],
    [{ingredients: [{name: 'tomates', unit: 'g'}]}, 'ingredients[0].unit: A unit requires a quantity'],
    [{ingredients: [{name: 'tomates', quantity: 1, unit: 'oz'}]}, 'ingredients[0].unit: Invalid option'],
    [{ingredients: [{name: 'tomates', quantity: 2, quantityMax: 2}]}, 'ingredients[0].quantityMax: quantityMax'],
    [{steps: [{text: 'Cuisez.', timerMin: 0}]}, 'steps[0].timerMin: Too small'],
    [{steps: [{text: 'Cuisez.', timerMin: 601}]}, 'steps[0].timerMin: Too big'],
    [{steps: [{text: 'Cuisez.', timerMin: 41}]}, 'steps[0].timerMin: 41 exceeds the total time of 40 minutes'],
  ])('names the file and field of %j', (change, expectedMessage) => {
    const overrides = {[SAUCE_FILE]: formatRecipe({...SAMPLE_SAUCE, ...change})};

    expect(() => buildWithFiles(overrides)).toThrow(`${SAUCE_FILE}: ${expectedMessage}`);
  });

  it.each<[string, SourceFiles]>([
    [`${SAUCE_FILE}: Map keys must be unique at line 2`, {[SAUCE_FILE]: `name: Moyo\n${SAUCE_TEXT}`}],
    [`${SAUCE_FILE}: The encoded data was not valid for encoding utf-8`, {[SAUCE_FILE]: Buffer.from('é', 'latin1')}],
    ['ingredients[0]: A quantity takes a decimal point', {[SAUCE_FILE]: 'ingredients: [{quantity: 1,5, name: eau}]'}],
    ['recipes/moyo.yml: Expected the name <id>.yaml', {'recipes/moyo.yml': SAUCE_TEXT}],
    [`recipes/moyo.yaml: steps: Duplicate of steps in ${SAUCE_FILE}`, {'recipes/moyo.yaml': SAUCE_TEXT}],
    [`recipes/moyo.yaml: aliases[0]: Duplicate of aliases[0] in ${SAUCE_FILE}`, {'recipes/moyo.yaml': SAUCE_TEXT}],
    [`${SAUCE_FILE}: Expected one picture`, {[SAUCE_IMAGE]: null}],
    [`${SAUCE_IMAGE}: The content is not a .webp image`, {[SAUCE_IMAGE]: 'text'}],
    [`${SAUCE_IMAGE}: 3000000 bytes exceed the limit`, {[SAUCE_IMAGE]: Buffer.alloc(3_000_000)}],
    ['images/moyo.webp: Expected the name', {'images/moyo.webp': buildSampleImage('moyo')}],
    ['catalog.yaml: featured[0]: No recipe has the id "moyo"', {'catalog.yaml': 'version: 1\nfeatured: [moyo]'}],
    ['ingredients.yaml: [5].singular: Duplicate', {'ingredients.yaml': stringify([...glossary, {...glossary[0]}])}],
    ['ingredients.yaml: [0].plural', {'ingredients.yaml': '- {singular: ail, plural: aulx, aisle: spices}'}],
    ['exceed the budget of 400000', {[SAUCE_FILE]: formatRecipe({...SAMPLE_SAUCE, description: 'a'.repeat(400_000)})}],
    ['exceed the budget of 10000000', {[SAUCE_IMAGE]: Buffer.alloc(10_000_000)}],
  ])('fails with "%s"', (expectedMessage, overrides) => {
    expect(() => buildWithFiles(overrides)).toThrow(expectedMessage);
  });
});

describe('writeCatalogFiles', () => {
  it('keeps the other files of the output directory', () => {
    const outputDirectory = writeDirectory({'index.html': 'Wadunu'});

    writeCatalogFiles(buildWithFiles(), outputDirectory);

    expect(readdirSync(outputDirectory).sort()).toEqual(['catalog.json', 'images', 'index.html', 'manifest.json']);
  });
});
