import type { LocalDate } from '../../domain/dates';
import type { Dose } from '../../domain/doses';
import { doseName } from '../../services/format';
import { tapHaptic } from '../../services/haptics';
import { t } from '../../services/strings';
import { useData } from '../../store/data';
import { selectDose } from '../../store/dayDoses';
import { logDoses, only } from '../../store/doseActions';
import { showNotice } from '../notices';

/** Clears a dose's log, and offers to bring it back. */
export const clearDose = (date: LocalDate, dose: Dose): void => {
  const undo = logDoses(date, only(dose.key), null);
  const text = t(dose.mark?.status === 'skipped' ? 'dose.skipCleared' : 'dose.cleared', {
    name: doseName(dose),
  });
  if (undo) showNotice(text, { label: t('app.undo'), onPress: undo });
};

/** Reads the dose afresh, since taps can come faster than renders. */
export const toggleDose = (date: LocalDate, key: string): void => {
  const dose = selectDose(useData.getState(), date, key);
  if (dose?.mark?.status === 'taken') clearDose(date, dose);
  else if (logDoses(date, only(key), 'taken')) tapHaptic();
};
