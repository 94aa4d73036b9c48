import type {Glossary, GlossaryEntry} from '../domain/glossary/glossary';
import type {SqlExecutor} from './sqlConnection';
import {getNameKey} from '../domain/text/normalizeText';
import {insertRows} from './insertRows';

export const readGlossary = async (executor: SqlExecutor): Promise<Glossary> => {
  const rows = await executor.getAll<GlossaryEntry & {nameKey: string}>('SELECT * FROM glossary');
  return Object.fromEntries(rows.map(({nameKey, ...entry}) => [nameKey, entry]));
};

export const replaceGlossary = async (transaction: SqlExecutor, entries: GlossaryEntry[]): Promise<void> => {
  await transaction.run('DELETE FROM glossary');
  await insertRows(transaction, {
    table: 'glossary',
    columns: ['nameKey', 'singular', 'plural', 'aisle', 'explanation', 'substitute'],
    rows: entries.map((entry) => ({...entry, nameKey: getNameKey(entry.singular)})),
    conflictClause: 'ON CONFLICT DO NOTHING',
  });
};
