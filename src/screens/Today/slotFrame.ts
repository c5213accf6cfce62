import type { ViewStyle } from 'react-native';

/** A phone needs no help to lay out only what changed. */
export const SLOT_FRAME: ViewStyle = {};
