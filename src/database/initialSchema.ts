import {CATALOG_TABLES} from './schema/catalogTables';
import {COOKING_TABLES} from './schema/cookingTables';
import {DRAFT_TABLES} from './schema/draftTables';
import {PLAN_TABLES} from './schema/planTables';
import {RECIPE_TABLES} from './schema/recipeTables';

/** Version 1. Timestamps are ISO strings in UTC, and dates are local `YYYY-MM-DD` strings. */
export const INITIAL_SCHEMA = [RECIPE_TABLES, CATALOG_TABLES, COOKING_TABLES, PLAN_TABLES, DRAFT_TABLES].join('\n');
