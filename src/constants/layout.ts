import { colours } from './colours';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = 12;
export const TOUCH_TARGET = 48;
export const HEADER_HEIGHT = 56;
/** The height of Run's status line. */
export const STATUS_HEIGHT = 44;
export const ROW_HEIGHT = 56;

export const card = {
  backgroundColor: colours.card,
  borderRadius: RADIUS,
  boxShadow: '0 1px 4px rgba(0, 0, 0, 0.14)',
} as const;

/** Keeps lists and text to a readable width on a tablet. */
export const column = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const;

/** For a view that keeps moving: a browser then moves it without painting it, as a phone does anyway. */
export const ownLayer = { backfaceVisibility: 'hidden' } as const;
