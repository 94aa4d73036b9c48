/** Runs a synchronous `operation` at once, and reports its exception as a rejection. */
export const runAsync = <T>(operation: () => T): Promise<T> => new Promise((resolve) => resolve(operation()));
