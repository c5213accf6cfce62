import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone moves focus into a new screen by itself, and has its own way back. */
export const useSheetKeys = (_sheet: RefObject<View | null>, _onEscape: () => void): void =>
  undefined;
