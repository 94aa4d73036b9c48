import type * as z from 'zod/v3';
import {getFirstIssue} from '../validation/schemas';

export type CatalogErrorReason = 'unreachable' | 'timeout' | 'corrupt' | 'tooLarge';

/** A fault of the host or of what it serves, as opposed to a fault of the phone. */
export class CatalogError extends Error {
  readonly reason: CatalogErrorReason;

  constructor(reason: CatalogErrorReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

export const assertWithinLimit = (valueName: string, value: number, limit: number): void => {
  if (value > limit) {
    throw new CatalogError('tooLarge', `${valueName} is ${value}, above the limit of ${limit}`);
  }
};

export const validateContent = <T>(
  fileName: string,
  schema: z.ZodType<T, z.ZodTypeDef, unknown>,
  content: unknown,
): T => {
  const result = schema.safeParse(content);
  if (!result.success) {
    const {location, message} = getFirstIssue(result.error);
    throw new CatalogError('corrupt', `${fileName} is invalid at "${location}": ${message}`);
  }
  return result.data;
};
