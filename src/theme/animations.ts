import { css, type CSSAnimationProperties } from 'react-native-reanimated';

import { motion } from './scale';

/** Keyframes that Reanimated plays once on the UI thread, holding the last frame. */
export const playOnce = (
  animationName: CSSAnimationProperties['animationName'],
  animationDuration: number,
  animationDelay = 0,
): CSSAnimationProperties => ({
  animationName,
  animationDuration,
  animationDelay,
  animationFillMode: 'both',
  animationTimingFunction: 'ease-out',
});

export const FADE_IN = playOnce({ from: { opacity: 0 }, to: { opacity: 1 } }, motion.quick);
export const FADE_OUT = playOnce({ from: { opacity: 1 }, to: { opacity: 0 } }, motion.quick);

/** Goes from one scale, past another, to rest. */
export const pop = (from: number, past: number, ms: number, delay = 0): CSSAnimationProperties =>
  playOnce(
    // Registered once. Plain keyframes would change a browser's style sheet at every tap.
    css.keyframes({
      from: { transform: [{ scale: from }] },
      '55%': { transform: [{ scale: past }] },
      to: { transform: [{ scale: 1 }] },
    }),
    ms,
    delay,
  );
