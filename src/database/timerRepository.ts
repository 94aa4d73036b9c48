import {
  applyTimerCommand,
  markDoneIfDue,
  type ActiveTimer,
  type RecipeTimer,
  type TimerCommand,
} from '../domain/timer/timer';
import type {Database} from './database';
import {insertRows} from './insertRows';
import type {SqlExecutor} from './sqlConnection';

/** In the order in which they were started. */
export const listTimers = async (executor: SqlExecutor, now: number): Promise<RecipeTimer[]> => {
  const timers = await executor.getAll<RecipeTimer>(
    `SELECT activeTimers.*, recipes.name AS recipeName, coalesce(steps.position, 0) AS stepIndex
     FROM activeTimers
     JOIN recipes ON recipes.id = activeTimers.recipeId
     LEFT JOIN steps ON steps.recipeId = activeTimers.recipeId AND steps.id = activeTimers.stepId
     ORDER BY activeTimers.rowid`,
  );
  return timers.map((timer) => markDoneIfDue(timer, now));
};

/** Does nothing when the step already has a timer. */
export const insertTimer = async (executor: SqlExecutor, timer: ActiveTimer): Promise<void> => {
  await insertRows(executor, {
    table: 'activeTimers',
    columns: ['id', 'recipeId', 'stepId', 'servings', 'state', 'endsAt', 'remainingSec'],
    rows: [timer],
    conflictClause: 'ON CONFLICT DO NOTHING',
  });
};

export const updateTimer = (database: Database, timerId: string, command: TimerCommand, now: number): Promise<void> =>
  database.runTransaction(async (transaction) => {
    const timer = await transaction.getFirst<ActiveTimer>('SELECT * FROM activeTimers WHERE id = ?', [timerId]);
    if (!timer) {
      return;
    }
    const {state, endsAt, remainingSec} = applyTimerCommand(markDoneIfDue(timer, now), command, now);
    await transaction.run('UPDATE activeTimers SET state = ?, endsAt = ?, remainingSec = ? WHERE id = ?', [
      state,
      endsAt,
      remainingSec,
      timerId,
    ]);
  });

export const deleteTimer = async (executor: SqlExecutor, timerId: string): Promise<void> => {
  await executor.run('DELETE FROM activeTimers WHERE id = ?', [timerId]);
};
