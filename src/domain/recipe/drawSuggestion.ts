import type {RecipeSummary} from './recipe';

type Candidate = Pick<RecipeSummary, 'id' | 'photoPath' | 'totalMin'>;

const SAME_DAY_MAX_MINUTES = 180;

const selectPreferredCandidates = (
  candidates: Candidate[],
  isPreferred: (candidate: Candidate) => boolean,
): Candidate[] => (candidates.some(isPreferred) ? candidates.filter(isPreferred) : candidates);

/**
 * Draws a recipe that is not in `drawnIds` and returns the new list, which ends with it. Once the pool is used up
 * the list starts again, without repeating the last recipe at once. `randomValue` is in [0, 1).
 */
export const drawSuggestion = (pool: Candidate[], drawnIds: string[], randomValue: number): string[] => {
  const undrawn = pool.filter(({id}) => !drawnIds.includes(id));
  const isPoolExhausted = undrawn.length === 0;
  const candidates = isPoolExhausted ? pool.filter(({id}) => id !== drawnIds.at(-1)) : undrawn;
  // While pictures are still downloading, the card shows the dishes that have theirs.
  const candidatesWithImage = selectPreferredCandidates(candidates, ({photoPath}) => photoPath !== null);
  // A dish that soaks or marinates for hours cannot be served today, so it is drawn last.
  const preferred = selectPreferredCandidates(candidatesWithImage, ({totalMin}) => totalMin <= SAME_DAY_MAX_MINUTES);
  const drawn = preferred[Math.floor(randomValue * preferred.length)];
  if (!drawn) {
    return drawnIds;
  }
  return isPoolExhausted ? [drawn.id] : [...drawnIds, drawn.id];
};
