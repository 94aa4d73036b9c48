export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const radii = {control: 10, thumbnail: 12, card: 16, sheet: 28, round: 999} as const;

export const MIN_TOUCH_SIZE = 48;

/** Caps the system font scale in bars, whose labels have nowhere to wrap. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** Caps it for headings and tile captions, where a long word would otherwise break in the middle. */
export const MAX_HEADING_FONT_SCALE = 1.5;

export const MOTION_DURATION_MS = 200;
