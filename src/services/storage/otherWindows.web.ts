import { DATA_PREFIX } from './keys';

/** Lets another tab's transaction finish. */
const QUIET_MS = 100;

/** Reports writes by another tab, whose ticks this one would otherwise overwrite. */
export const onWriteElsewhere = (listener: () => void): (() => void) => {
  let timer: ReturnType<typeof setTimeout>;
  const onStorage = ({ key }: StorageEvent): void => {
    if (!key?.startsWith(DATA_PREFIX)) return;
    clearTimeout(timer);
    timer = setTimeout(listener, QUIET_MS);
  };
  window.addEventListener('storage', onStorage);
  return () => {
    clearTimeout(timer);
    window.removeEventListener('storage', onStorage);
  };
};
