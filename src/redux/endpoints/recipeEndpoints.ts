import {readCatalogMeta} from '../../database/catalogRepository';
import {readGlossary} from '../../database/glossaryRepository';
import {findRecipe, listAccompaniments, listCategoryRecipes, listMainCourses} from '../../database/recipeRepository';
import type {CatalogMeta} from '../../domain/catalog/catalogMeta';
import type {Glossary} from '../../domain/glossary/glossary';
import type {Category, Recipe, RecipeSummary} from '../../domain/recipe/recipe';
import {baseApi, createQueryFn} from './baseApi';

const HOME_ROW_LENGTH = 20;

export const recipeApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getRecipe: builder.query<Recipe | null, string>({
      queryFn: createQueryFn(({database}, recipeId) => findRecipe(database, recipeId)),
      providesTags: ['Recipe'],
    }),
    getAccompaniments: builder.query<RecipeSummary[], string>({
      queryFn: createQueryFn(({database}, recipeId) => listAccompaniments(database, recipeId)),
      providesTags: ['Recipe'],
    }),
    getCategoryRecipes: builder.query<RecipeSummary[], Category>({
      queryFn: createQueryFn(({database}, category) => listCategoryRecipes(database, category, HOME_ROW_LENGTH)),
      providesTags: ['Recipe'],
    }),
    getMainCourses: builder.query<(RecipeSummary & Pick<Recipe, 'course'>)[], void>({
      queryFn: createQueryFn(({database}) => listMainCourses(database)),
      providesTags: ['Recipe'],
    }),
    getGlossary: builder.query<Glossary, void>({
      queryFn: createQueryFn(({database}) => readGlossary(database)),
      providesTags: ['Catalog'],
    }),
    getCatalogMeta: builder.query<CatalogMeta | null, void>({
      queryFn: createQueryFn(({database}) => readCatalogMeta(database)),
      providesTags: ['Catalog'],
    }),
  }),
});

export const {
  useGetRecipeQuery,
  useGetAccompanimentsQuery,
  useGetCategoryRecipesQuery,
  useGetMainCoursesQuery,
  useGetCatalogMetaQuery,
} = recipeApi;

const EMPTY_GLOSSARY: Glossary = {};

/** Empty until it is read, and without a catalog. */
export const useGlossary = (): Glossary => recipeApi.useGetGlossaryQuery().data ?? EMPTY_GLOSSARY;
