/** react-native-web sets sizes in pixels, which ignore the browser's font size setting. */
export const SYSTEM_SCALES_TEXT = false;

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = (): number => scale;
