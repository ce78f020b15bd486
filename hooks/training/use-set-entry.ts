import { useRef, useState } from 'react';
import { setLimits } from '@/constants/limits';
import { useFormat } from '@/hooks/ui/use-format';
import { translateMessage } from '@/src/i18n/i18n';
import type { NumberRange } from '@/src/types/core';
import type { SetValues, WorkoutSet } from '@/src/types/training';
import { parseNumber } from '@/src/utils/parse-number';
import { effortChange, type EffortScale } from '@/src/utils/training/effort';
import { shownIn, steppedValue, storedValue, type Measure } from '@/src/utils/training/measures';
import { changeSets, followersOf } from '@/src/utils/training/set-edits';
import type { Slot } from '@/src/utils/training/set-order';
import type { WorkoutEditor } from './workout-editor';

/** A number of the set in the dock. */
export type Entry = Measure | EffortScale;

interface Draft {
  entry: Entry;
  text: string;
  /** The set as it was when typing began. */
  original: WorkoutSet;
}

export interface SetEntry {
  textOf(entry: Entry): string;
  errorOf(entry: Entry): string | undefined;
  type(entry: Entry, text: string): void;
  /** When the field loses the focus. */
  settle(entry: Entry): void;
  step(measure: Measure, direction: 1 | -1): void;
  rate(scale: EffortScale, value: number | null): void;
  /** What is typed, ready to store; null while a field holds an error. */
  typedValues(): Partial<WorkoutSet> | null;
}

const isEffort = (entry: Entry): entry is EffortScale => typeof entry === 'string';
const limitsOf = (entry: Entry): NumberRange => (isEffort(entry) ? setLimits[entry] : entry.limits);

/** Null when the text is not a valid number. */
function changesOf({ entry, text, original }: Draft): Partial<WorkoutSet> | null {
  const parsed = parseNumber(text, limitsOf(entry));
  if (parsed.error) return null;
  return isEffort(entry)
    ? effortChange(entry, parsed.value)
    : { [entry.field]: storedValue(parsed.value, entry, original) };
}

const revertOf = ({ entry, original }: Draft): Partial<WorkoutSet> =>
  isEffort(entry) ? { rpe: original.rpe, rir: original.rir } : { [entry.field]: original[entry.field] };

/** Typing and stepping in the dock. Each valid keystroke is stored; text stays until it is. */
export function useSetEntry(editor: WorkoutEditor, { lift, set }: Slot, hasLastTime: boolean): SetEntry {
  const format = useFormat();
  const [allDrafts, setDrafts] = useState<Draft[]>([]);
  const lastWrite = useRef<Promise<unknown>>(Promise.resolve(true));
  // Fixed at the first change, so that passing through another set's weight does not sweep it along.
  const carry = useRef({ key: '', setIds: [] as string[] });

  const nameOf = (entry: Entry): string => (isEffort(entry) ? 'effort' : entry.field);
  const drafts = allDrafts.filter(({ original }) => original.id === set.id);
  const draftOf = (entry: Entry): Draft | undefined =>
    drafts.find((draft) => (isEffort(entry) ? draft.entry === entry : nameOf(draft.entry) === entry.field));
  const others = (entry: Entry): Draft[] => drafts.filter((draft) => nameOf(draft.entry) !== nameOf(entry));

  function store(entry: Entry, changesFor: (current: WorkoutSet) => Partial<WorkoutSet>): void {
    // With history each set has reps of its own, so only the load carries on.
    const carries = (field: keyof SetValues): boolean =>
      !hasLastTime || field === 'weightKg' || field === 'assistanceKg';
    lastWrite.current = editor.changeLift(lift.id, (current) => {
      const leader = current.sets.find(({ id }) => id === set.id);
      if (!leader) return current;
      const alike = !isEffort(entry) && carries(entry.field) ? followersOf(current, leader, entry.field) : [];
      const key = `${set.id} ${nameOf(entry)}`;
      if (carry.current.key !== key) carry.current = { key, setIds: alike };
      return changeSets(
        current,
        [set.id, ...alike.filter((id) => carry.current.setIds.includes(id))],
        changesFor(leader),
      );
    });
  }

  return {
    textOf: (entry) =>
      draftOf(entry)?.text ?? format.editable(isEffort(entry) ? set[entry] : shownIn(set, entry)),
    errorOf(entry) {
      const error = parseNumber(draftOf(entry)?.text ?? '', limitsOf(entry)).error;
      return error && translateMessage(error);
    },
    type(entry, text) {
      const draft = { entry, text, original: draftOf(entry)?.original ?? set };
      setDrafts([...others(entry), draft]);
      // "1200" was stored as 120 on the way, and that must not stand.
      store(entry, () => changesOf(draft) ?? revertOf(draft));
    },
    async settle(entry) {
      const draft = draftOf(entry);
      if (draft && changesOf(draft) && (await lastWrite.current))
        setDrafts((current) => current.filter((other) => other !== draft));
    },
    step(measure, direction) {
      if (draftOf(measure)) setDrafts(others(measure));
      store(measure, (current) => ({
        [measure.field]: storedValue(steppedValue(current, measure, direction), measure, current),
      }));
    },
    rate(scale, value) {
      setDrafts(others(scale));
      store(scale, () => effortChange(scale, value));
    },
    typedValues() {
      const changes = drafts.map(changesOf);
      return changes.includes(null) ? null : Object.assign({}, ...changes);
    },
  };
}
