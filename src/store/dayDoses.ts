import { shallow } from 'zustand/shallow';

import type { LocalDate } from '../domain/dates';
import { dosesOn, type Dose } from '../domain/doses';
import type { History } from '../domain/history';
import { packedOn } from '../domain/logbook';

type Cached = { readonly inputs: readonly unknown[]; readonly doses: readonly Dose[] };

const DATES_KEPT = 8;
const cache = new Map<LocalDate, Cached>();

const looksTheSame = (a: Dose, b: Dose): boolean =>
  a.revision === b.revision &&
  a.removed === b.removed &&
  a.mark?.status === b.mark?.status &&
  a.mark?.late === b.mark?.late &&
  shallow(a.mark?.at, b.mark?.at);

/** A date's doses. One that hasn't changed keeps its identity, so its card doesn't render again. */
export const selectDoses = (history: History, date: LocalDate): readonly Dose[] => {
  const inputs = [history.items, history.revisions, packedOn(history.logbook, date)];
  const cached = cache.get(date);
  if (cached?.inputs.every((input, index) => input === inputs[index])) return cached.doses;

  const earlier = new Map(cached?.doses.map((dose) => [dose.key, dose]));
  const doses = dosesOn(history, date).map((dose) => {
    const twin = earlier.get(dose.key);
    return twin && looksTheSame(twin, dose) ? twin : dose;
  });
  cache.delete(date);
  const [oldest] = cache.keys();
  if (oldest && cache.size >= DATES_KEPT) cache.delete(oldest);
  cache.set(date, { inputs, doses });
  return doses;
};

export const selectDose = (history: History, date: LocalDate, key: string): Dose | undefined =>
  selectDoses(history, date).find((dose) => dose.key === key);
