import {createCatalogFiles, type CatalogFiles} from '../../scripts/catalog/catalogFiles';
import type {CatalogContent, CatalogRecipeContent} from '../../src/domain/catalog/catalog';

const ONE_PIXEL_WEBP = Buffer.from('UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==', 'base64');

export const SAMPLE_SAUCE: CatalogRecipeContent = {
  id: 'gboma-dessi',
  name: 'Gboma dessi',
  description: 'Des feuilles de gboma dans une sauce tomate.',
  aliases: ['Sauce gboma'],
  country: 'Bénin',
  region: 'Sud',
  category: 'sauce',
  course: 'main',
  moodTags: ['comforting', 'spicy'],
  difficulty: 1,
  prepMin: 15,
  cookMin: 25,
  servings: 4,
  servedWith: ['pate-blanche'],
  ingredients: [
    {name: 'feuilles de gboma', quantity: 500, unit: 'g'},
    {name: 'tomates', quantity: 4},
    {name: 'piments', quantity: 1, quantityMax: 2},
  ],
  steps: [
    {text: 'Lavez les feuilles de gboma.'},
    {text: 'Faites réduire les tomates avec les piments.', timerMin: 10},
    {text: 'Ajoutez les feuilles et servez.'},
  ],
};

export const SAMPLE_SIDE: CatalogRecipeContent = {
  id: 'pate-blanche',
  name: 'Pâte blanche',
  description: 'La pâte de maïs qui accompagne les sauces.',
  aliases: ['Wɔ̌'],
  country: 'Bénin',
  category: 'everyday',
  course: 'side',
  moodTags: ['mild', 'budget'],
  difficulty: 2,
  prepMin: 5,
  cookMin: 20,
  servings: 4,
  servedWith: [],
  ingredients: [
    {name: 'farine de maïs', quantity: 400, unit: 'g'},
    {name: 'eau', quantity: 1.2, unit: 'l'},
  ],
  steps: [{text: 'Portez l’eau à ébullition.'}, {text: 'Versez la farine de maïs et tournez.', timerMin: 15}],
};

export const buildSampleCatalog = (overrides: Partial<CatalogContent> = {}): CatalogContent => ({
  version: 1,
  recipes: [SAMPLE_SAUCE, SAMPLE_SIDE],
  glossary: [
    {singular: 'eau', plural: 'eau', aisle: 'other'},
    {singular: 'farine de maïs', plural: 'farine de maïs', aisle: 'grains'},
    {
      singular: 'feuille de gboma',
      plural: 'feuilles de gboma',
      aisle: 'vegetables',
      explanation: 'La feuille d’une aubergine africaine.',
      substitute: 'Des épinards.',
    },
    {singular: 'piment', plural: 'piments', aisle: 'vegetables'},
    {singular: 'tomate', plural: 'tomates', aisle: 'vegetables'},
  ],
  ...overrides,
});

/** A valid picture whose hash depends on `label`: decoders ignore the bytes after the RIFF chunk. */
export const buildSampleImage = (label: string): Buffer => Buffer.concat([ONE_PIXEL_WEBP, Buffer.from(label)]);

const getImagePath = (recipeId: string): string => `images/${recipeId}.webp`;

/** The files of `catalog`, with a picture for each recipe. `imageOverrides` replaces pictures by recipe id. */
export const buildSampleFiles = (
  catalog = buildSampleCatalog(),
  imageOverrides: Record<string, Buffer> = {},
): CatalogFiles =>
  createCatalogFiles(
    catalog,
    new Map(catalog.recipes.map(({id}) => [getImagePath(id), imageOverrides[id] ?? buildSampleImage(id)])),
  );
