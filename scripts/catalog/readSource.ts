import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parse as parseYaml} from 'yaml';
import * as z from 'zod';
import {getErrorMessage} from '../../src/domain/errors/errorMessages';
import {assertNoIssues, GLOSSARY_FILE, SETTINGS_FILE, type SourceIssue} from './sourceIssues';
import {glossarySourceSchema, recipeSourceSchema, settingsSourceSchema, type CatalogSource} from './sourceSchemas';

const RECIPE_FILE_PATTERN = /^recipes\/([a-z0-9]+(?:-[a-z0-9]+)*)\.yaml$/;

/** Reads and validates each file on its own. Throws with the issues of all files. */
export const readSource = (sourceDirectory: string): CatalogSource => {
  const issues: SourceIssue[] = [];

  const readBytes = (file: string) => readFileSync(path.join(sourceDirectory, file));

  // Sorted, since the order of a directory differs between systems. Hidden files belong to the system or an editor.
  const listFiles = (directory: string) =>
    readdirSync(path.join(sourceDirectory, directory))
      .filter((fileName) => !fileName.startsWith('.'))
      .map((fileName) => `${directory}/${fileName}`)
      .sort();

  const readYamlFile = <T>(file: string, schema: z.ZodType<T>): T | null => {
    try {
      return schema.parse(parseYaml(new TextDecoder('utf-8', {fatal: true}).decode(readBytes(file))));
    } catch (error) {
      const fileIssues = error instanceof z.ZodError ? error.issues : [{path: [], message: getErrorMessage(error)}];
      issues.push(...fileIssues.map((issue) => ({file, field: z.core.toDotPath(issue.path), message: issue.message})));
      return null;
    }
  };

  const settings = readYamlFile(SETTINGS_FILE, settingsSourceSchema) ?? {version: 0, featured: []};
  const glossary = readYamlFile(GLOSSARY_FILE, glossarySourceSchema) ?? [];
  const recipes = listFiles('recipes').flatMap((file) => {
    const id = RECIPE_FILE_PATTERN.exec(file)?.[1];
    if (id === undefined) {
      issues.push({file, message: 'Expected the name <id>.yaml, with only a-z, 0-9 and hyphens in the id'});
      return [];
    }
    const recipe = readYamlFile(file, recipeSourceSchema);
    return recipe ? [{id, ...recipe}] : [];
  });
  assertNoIssues(issues);

  return {...settings, recipes, glossary, images: new Map(listFiles('images').map((file) => [file, readBytes(file)]))};
};
