import * as z from 'zod/v3';

export const createIntegerSchema = ({min, max}: {min: number; max: number}) => z.number().int().min(min).max(max);

export const positiveIntegerSchema = z.number().int().positive().safe();

export const difficultySchema = z.union([z.literal(1), z.literal(2), z.literal(3)]);

export const createUniqueListSchema = <Item>(
  itemSchema: z.ZodType<Item, z.ZodTypeDef, unknown>,
  getKey: (item: Item) => string,
) => z.array(itemSchema).refine((items) => new Set(items.map(getKey)).size === items.length, 'Keys must be unique');

/** The first fault of a failed validation, with a `location` such as `recipes[2].name`. */
export const getFirstIssue = ({issues: [issue]}: z.ZodError): {location: string; message: string} => ({
  location: (issue?.path ?? [])
    .map((key) => (typeof key === 'number' ? `[${key}]` : `.${key}`))
    .join('')
    .replace(/^\./, ''),
  message: issue?.message ?? '',
});
