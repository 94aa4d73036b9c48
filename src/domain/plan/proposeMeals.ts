import {parseISO} from 'date-fns/parseISO';
import {matchesMoment, type Moment} from '../recipe/moment';
import type {Recipe, RecipeSummary} from '../recipe/recipe';
import {listWeekDates, toLocalDate} from './planDates';
import {isSameSlot, MEAL_SLOTS, type DatedSlot, type MealSlot, type PlanEntry} from './planEntry';

/** An unarchived main course or side dish. */
export interface Candidate extends RecipeSummary, Pick<Recipe, 'course' | 'servings' | 'servedWith'> {
  isBeninese: boolean;
  isFavorite: boolean;
}

interface OpenSlot extends DatedSlot {
  moment: Moment;
  /** A weekday lunch or one of today's meals, which leaves no time for soaking or a long marinade. */
  isTimeLimited: boolean;
}

export interface Proposal extends OpenSlot {
  main: Candidate;
  side: Candidate | null;
  /** The main courses that the user has rejected in this slot. */
  rejectedIds: string[];
  isDropped: boolean;
}

export interface ProposalContext {
  candidates: Candidate[];
  /** The week's existing entries. */
  entries: PlanEntry[];
  /** Returns a value in [0, 1). */
  getRandomValue: () => number;
}

const FAVORITE_WEIGHT = 3;
const BENINESE_WEIGHT = 2;
const SATURDAY_INDEX = 5;
const SUNDAY_INDEX = 6;
const MEAL_END_HOURS: Record<MealSlot, number> = {lunch: 14, dinner: 21};
// A limit of two hours would exclude akassa, an everyday side dish.
const TIME_LIMIT_MINUTES = 135;
// Most quick dishes also suit a lunch, so the slots with the fewest candidates draw first.
const MOMENT_DRAW_ORDER: Moment[] = ['festive', 'quickDinner', 'lunch'];

const getMoment = (dayIndex: number, slot: MealSlot): Moment => {
  if (slot === 'dinner') {
    return dayIndex < SATURDAY_INDEX ? 'quickDinner' : 'lunch';
  }
  return dayIndex === SUNDAY_INDEX ? 'festive' : 'lunch';
};

/** The week's empty slots whose meal is not over at the ISO `timestamp`, in order. */
export const listOpenSlots = (weekStart: string, timestamp: string, entries: PlanEntry[]): OpenSlot[] => {
  const now = parseISO(timestamp);
  const today = toLocalDate(now);
  return listWeekDates(weekStart)
    .flatMap((date, dayIndex) =>
      MEAL_SLOTS.map((slot) => ({
        date,
        slot,
        moment: getMoment(dayIndex, slot),
        isTimeLimited: date === today || (slot === 'lunch' && dayIndex < SATURDAY_INDEX),
      })),
    )
    .filter(({date, slot}) => date > today || (date === today && now.getHours() < MEAL_END_HOURS[slot]))
    .filter((openSlot) => !entries.some((entry) => isSameSlot(entry, openSlot)));
};

const getWeight = ({isFavorite, isBeninese}: Candidate): number =>
  (isFavorite ? FAVORITE_WEIGHT : 1) * (isBeninese ? BENINESE_WEIGHT : 1);

/** A weighted draw from the first of `pools` that is not empty. */
const drawCandidate = (pools: Candidate[][], {getRandomValue}: ProposalContext): Candidate | null => {
  const pool = pools.find((candidates) => candidates.length > 0) ?? [];
  let remainingWeight = getRandomValue() * pool.reduce((total, candidate) => total + getWeight(candidate), 0);
  for (const candidate of pool) {
    remainingWeight -= getWeight(candidate);
    if (remainingWeight < 0) {
      return candidate;
    }
  }
  return null;
};

/** Returns a function that lists the side dishes of a main course. */
const createSideFinder = (candidates: Candidate[]): ((main: Candidate) => Candidate[]) => {
  const sidesById = new Map(candidates.filter(({course}) => course === 'side').map((side) => [side.id, side]));
  const findSides = (ids: string[]) => [...new Set(ids)].flatMap((id) => sidesById.get(id) ?? []);
  // A sauce or a grill is never a whole meal, so one that names no side dish takes those of its category.
  const fallbackSides = new Map<string, Candidate[]>(
    ['sauce', 'grill'].map((category) => [
      category,
      findSides(
        candidates.filter((candidate) => candidate.category === category).flatMap(({servedWith}) => servedWith),
      ),
    ]),
  );
  return ({category, servedWith}) => {
    const ownSides = findSides(servedWith);
    return ownSides.length > 0 ? ownSides : (fallbackSides.get(category) ?? []);
  };
};

/** Applies to a main course and to its side dish alike. */
const isWithinTimeLimit = (dish: Candidate, {moment, isTimeLimited}: OpenSlot): boolean =>
  moment === 'quickDinner'
    ? matchesMoment({...dish, course: 'main'}, moment)
    : !isTimeLimited || dish.totalMin <= TIME_LIMIT_MINUTES;

/** The entries of the day of `openSlot`, and the side dish proposed for its other meal. */
const listSameDayIds = (openSlot: OpenSlot, weekProposals: Proposal[], entries: PlanEntry[]): string[] => [
  ...entries.filter(({date}) => date === openSlot.date).map(({recipeId}) => recipeId),
  ...weekProposals
    .filter(({date, slot}) => date === openSlot.date && slot !== openSlot.slot)
    .flatMap(({side}) => side?.id ?? []),
];

const drawProposal = (
  openSlot: OpenSlot,
  rejectedIds: string[],
  weekProposals: Proposal[],
  context: ProposalContext,
): Proposal | null => {
  const listSides = createSideFinder(context.candidates);
  const sameDayIds = listSameDayIds(openSlot, weekProposals, context.entries);
  const isSideSuitable = (side: Candidate) => isWithinTimeLimit(side, openSlot) && !sameDayIds.includes(side.id);
  const hasSuitableSides = (candidate: Candidate) => {
    const sides = listSides(candidate);
    return sides.length === 0 || sides.some(isSideSuitable);
  };
  const usedIds = new Set([
    ...context.entries.map(({recipeId}) => recipeId),
    ...weekProposals.map(({main}) => main.id),
  ]);
  const unused = context.candidates.filter(({id, course}) => course === 'main' && !usedIds.has(id));
  const matching = unused.filter((dish) => matchesMoment(dish, openSlot.moment) && isWithinTimeLimit(dish, openSlot));
  // A small collection has no dish for some moments; any main course is then better than none.
  const pools = [matching.filter(hasSuitableSides), matching, unused];
  const main = drawCandidate(
    pools.flatMap((pool) => [pool.filter(({id}) => !rejectedIds.includes(id)), pool]),
    context,
  );
  if (!main) {
    return null;
  }
  const sides = listSides(main);
  const quickSides = sides.filter((dish) => isWithinTimeLimit(dish, openSlot));
  const side = drawCandidate([sides.filter(isSideSuitable), quickSides, sides], context);
  return {...openSlot, main, side, rejectedIds, isDropped: false};
};

/** One proposal for each of `openSlots`, in order, for as long as there are main courses that the week lacks. */
export const proposeMeals = (openSlots: OpenSlot[], context: ProposalContext): Proposal[] => {
  const proposals: Proposal[] = [];
  for (const moment of MOMENT_DRAW_ORDER) {
    for (const openSlot of openSlots.filter((candidateSlot) => candidateSlot.moment === moment)) {
      const proposal = drawProposal(openSlot, [], proposals, context);
      if (proposal) {
        proposals.push(proposal);
      }
    }
  }
  return openSlots.flatMap((openSlot) => proposals.filter((proposal) => isSameSlot(proposal, openSlot)));
};

/** Another proposal for the slot of `proposal`, or `null` if every main course is already in the week. */
export const redrawProposal = (
  proposal: Proposal,
  weekProposals: Proposal[],
  context: ProposalContext,
): Proposal | null => drawProposal(proposal, [...proposal.rejectedIds, proposal.main.id], weekProposals, context);

/** The entries of the proposals that were not dropped. A side dish feeds as many people as its main course. */
export const toPlanEntries = (proposals: Proposal[], householdSize: number | null): Omit<PlanEntry, 'id'>[] =>
  proposals
    .filter(({isDropped}) => !isDropped)
    .flatMap(({date, slot, main, side}) =>
      (side ? [main, side] : [main]).map(({id}, position) => ({
        date,
        slot,
        position,
        recipeId: id,
        servings: householdSize ?? main.servings,
      })),
    );
