import {findSlotRefusal, type PlanEntry} from '../plan/planEntry';

const getSlotKey = ({date, slot}: PlanEntry) => `${date} ${slot}`;

/** `planEntries` are the ones to add, after those of the phone. `skippedEntries` found their slot full. */
export const mergePlanEntries = (phoneEntries: PlanEntry[], backupEntries: PlanEntry[]) => {
  const entriesBySlot = new Map<string, PlanEntry[]>();
  const getSlotEntries = (entry: PlanEntry) => entriesBySlot.get(getSlotKey(entry)) ?? [];
  const addToSlot = (entry: PlanEntry) => entriesBySlot.set(getSlotKey(entry), [...getSlotEntries(entry), entry]);
  phoneEntries.forEach(addToSlot);

  // An id that the phone has is the same meal, even if it was moved or its recipe was edited since.
  const phoneIds = new Set(phoneEntries.map(({id}) => id));
  const newEntries = backupEntries.filter(({id}) => !phoneIds.has(id));
  const planEntries: PlanEntry[] = [];
  const skippedEntries: PlanEntry[] = [];
  for (const entry of newEntries.sort((first, second) => first.position - second.position)) {
    const slotEntries = getSlotEntries(entry);
    const refusal = findSlotRefusal(slotEntries, entry.recipeId);
    if (refusal === 'slotFull') {
      skippedEntries.push(entry);
    } else if (refusal === null) {
      const addedEntry = {
        ...entry,
        position: Math.max(entry.position, ...slotEntries.map(({position}) => position + 1)),
      };
      addToSlot(addedEntry);
      planEntries.push(addedEntry);
    }
  }
  return {planEntries, skippedEntries};
};
