import { create } from 'zustand';

/** How many sheets and dialogs are open. A celebration waits until there are none. */
export const useOverlays = create<{ open: number }>(() => ({ open: 0 }));

/** Returns the way to say that it has closed. */
export const overlayOpened = (): (() => void) => {
  useOverlays.setState(({ open }) => ({ open: open + 1 }));
  return () => useOverlays.setState(({ open }) => ({ open: open - 1 }));
};
