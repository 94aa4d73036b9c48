import {getErrorMessage, isStorageFullError} from '../domain/errors/errorMessages';

/** A failure that no screen expects. Expected outcomes, such as a full slot, are results instead. */
export interface AppError {
  kind: 'storageFull' | 'unexpected';
  /** For developers; never shown. */
  message: string;
}

export const toAppError = (error: unknown): AppError => ({
  kind: isStorageFullError(error) ? 'storageFull' : 'unexpected',
  message: getErrorMessage(error),
});
