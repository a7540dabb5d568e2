export const colours = {
  header: '#00525C',
  action: '#00707D',
  actionTint: '#E0EEEF',
  text: '#1B2326',
  muted: '#5F6B70',
  faint: '#9AA5A9',
  page: '#F0F0F0',
  /** Behind the Editor's canvas. */
  desk: '#DADFE1',
  card: '#FFFFFF',
  field: '#F4F6F7',
  divider: '#E9ECEF',
  outline: '#CED4DA',
  danger: '#C62828',
  grid: '#E4E7E8',
  guide: '#C2255C',
  onDark: '#FFFFFF',
  onDarkOutline: 'rgba(255, 255, 255, 0.6)',
  pressed: 'rgba(128, 150, 155, 0.28)',
  scrim: 'rgba(0, 0, 0, 0.06)',
  shade: '#000000',
} as const;

export const tints = {
  idle: { backgroundColor: '#E9ECEF', color: '#3D484C' },
  waiting: { backgroundColor: '#FFF3CD', color: '#664D03' },
  good: { backgroundColor: '#E8F5E9', color: '#1B5E20' },
  error: { backgroundColor: '#FFEBEE', color: '#B71C1C' },
} as const;

export type Tint = keyof typeof tints;

export const logColours = {
  background: '#14191B',
  time: '#9AA5A9',
  sent: '#7FD6E0',
  received: '#E9ECEF',
  remark: '#FFD166',
} as const;

/** The colours that new items start with. */
export const itemColours = {
  red: '#E03131',
  green: '#2F9E44',
  teal: colours.action,
  grey: colours.outline,
  white: colours.card,
} as const;

/** The colour picker's swatches, by the names that a screen reader gives them. */
export const swatches = {
  Red: itemColours.red,
  Vermilion: '#D9480F',
  Orange: '#E67700',
  Amber: '#F59F00',
  Yellow: '#FFD43B',
  Lime: '#82C91E',
  Olive: '#5C940D',
  Green: itemColours.green,
  Jade: '#009E73',
  Teal: itemColours.teal,
  Cyan: '#15AABF',
  Sky: '#56B4E9',
  Blue: '#1C7ED6',
  Indigo: '#364FC7',
  Navy: '#1B2F6E',
  Violet: '#7048E8',
  Lavender: '#B197FC',
  Purple: '#AE3EC9',
  Raspberry: '#C2255C',
  Pink: '#F783AC',
  Peach: '#FFC078',
  Brown: '#795548',
  Ink: colours.text,
  Slate: '#495057',
  Grey: '#868E96',
  Silver: itemColours.grey,
  White: itemColours.white,
} as const;
