import {matchesMoment, type Moment} from '../recipe/moment';
import type {Recipe, RecipeSummary} from '../recipe/recipe';
import {listWeekDates} from './planDates';
import {isSameSlot, MEAL_SLOTS, type DatedSlot, type PlanEntry} from './planEntry';

/** An unarchived main course or side dish. */
export interface Candidate extends RecipeSummary, Pick<Recipe, 'course' | 'servings' | 'servedWith'> {
  isBeninese: boolean;
  isFavorite: boolean;
}

interface OpenSlot extends DatedSlot {
  moment: Moment;
}

export interface Proposal extends OpenSlot {
  main: Candidate;
  side: Candidate | null;
  /** The main courses that the user has rerolled in this slot. */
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
// Most quick dishes also suit a lunch, so the slots with the fewest candidates draw first.
const MOMENT_DRAW_ORDER: Moment[] = ['festive', 'quickDinner', 'lunch'];

const getMoment = (dayIndex: number, slot: DatedSlot['slot']): Moment => {
  if (slot === 'dinner') {
    return dayIndex < SATURDAY_INDEX ? 'quickDinner' : 'lunch';
  }
  return dayIndex === SUNDAY_INDEX ? 'festive' : 'lunch';
};

/** The week's empty slots from `today` on, in order. */
export const listOpenSlots = (weekStart: string, today: string, entries: PlanEntry[]): OpenSlot[] =>
  listWeekDates(weekStart)
    .flatMap((date, dayIndex) => MEAL_SLOTS.map((slot) => ({date, slot, moment: getMoment(dayIndex, slot)})))
    .filter((openSlot) => openSlot.date >= today && !entries.some((entry) => isSameSlot(entry, openSlot)));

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

/** Empty for a dish that is not a sauce. */
const listSides = ({category, servedWith}: Candidate, {candidates}: ProposalContext): Candidate[] => {
  if (category !== 'sauce') {
    return [];
  }
  const findSides = (ids: string[]) => candidates.filter(({id, course}) => course === 'side' && ids.includes(id));
  const ownSides = findSides(servedWith);
  // An own recipe names no side dish, so it takes one that goes with another sauce.
  return ownSides.length > 0
    ? ownSides
    : findSides(candidates.flatMap((candidate) => (candidate.category === 'sauce' ? candidate.servedWith : [])));
};

/** A dinner is quick only if its side dish is too. */
const isSideSuitable = (side: Candidate, moment: Moment): boolean =>
  moment !== 'quickDinner' || matchesMoment({...side, course: 'main'}, moment);

const isMainSuitable = (main: Candidate, moment: Moment, context: ProposalContext): boolean => {
  if (!matchesMoment(main, moment)) {
    return false;
  }
  const sides = moment === 'quickDinner' ? listSides(main, context) : [];
  return sides.length === 0 || sides.some((side) => isSideSuitable(side, moment));
};

const drawProposal = (
  {date, slot, moment}: OpenSlot,
  rejectedIds: string[],
  weekProposals: Proposal[],
  context: ProposalContext,
): Proposal | null => {
  const usedIds = new Set([
    ...context.entries.map(({recipeId}) => recipeId),
    ...weekProposals.map(({main}) => main.id),
  ]);
  const unused = context.candidates.filter(({id, course}) => course === 'main' && !usedIds.has(id));
  const suitable = unused.filter((candidate) => isMainSuitable(candidate, moment, context));
  const excludeRejected = (pool: Candidate[]) => pool.filter(({id}) => !rejectedIds.includes(id));
  // A small collection has no dish for some moments; any main course is then better than none.
  const main = drawCandidate([excludeRejected(suitable), suitable, excludeRejected(unused), unused], context);
  if (!main) {
    return null;
  }
  const sides = listSides(main, context);
  const side = drawCandidate([sides.filter((candidate) => isSideSuitable(candidate, moment)), sides], context);
  return {date, slot, moment, main, side, rejectedIds, isDropped: false};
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
export const rerollProposal = (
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
