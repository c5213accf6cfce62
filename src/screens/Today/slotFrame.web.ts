/** Within unbroken flex boxes, Chromium lays out every card again at each tap. */
export const SLOT_FRAME = { display: 'block' };
