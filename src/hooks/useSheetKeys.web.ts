import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { View } from 'react-native';

/** A browser scrolls even a clipped box to a focused field, which shifts a sheet still sliding in. */
const unscroll = ({ target }: Event): void => {
  const isClipped =
    target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden';
  if (isClipped) target.scrollTop = 0;
};

/** Moves keyboard focus into a sheet and back again, and closes it on Escape. */
export const useSheetKeys = (sheet: RefObject<View | null>, onEscape: () => void): void => {
  const [opener] = useState(document.activeElement);
  const escape = useEffectEvent(onEscape);

  useEffect(() => {
    const element = sheet.current as HTMLElement | null;
    if (!element) return undefined;
    element.setAttribute('tabindex', '-1');
    if (!element.contains(document.activeElement)) element.focus({ preventScroll: true });
    // On release, as dialogs do, or the one key press would also close the dialog that it opens.
    const onKeyUp = ({ key, target }: KeyboardEvent): void => {
      const isInside = target === document.body || element.contains(target as Node);
      if (key === 'Escape' && isInside) escape();
    };
    document.addEventListener('keyup', onKeyUp, true);
    document.addEventListener('scroll', unscroll, true);
    return () => {
      document.removeEventListener('keyup', onKeyUp, true);
      document.removeEventListener('scroll', unscroll, true);
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, [sheet, opener]);
};
