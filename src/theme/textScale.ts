import { useWindowDimensions } from 'react-native';

/** A phone applies the user's text size to every Text by itself. */
export const SYSTEM_SCALES_TEXT: boolean = true;

export const useTextScale = (): number => useWindowDimensions().fontScale;
