/** The Tillerpad mark: a tiller swung over a pad. One colour, filled by the even-odd rule. */
export const MARK = {
  viewBox: '0 0 48 48',
  d: [
    // The pad, the tiller and its knob.
    'M10 29H20.9L27.32 15.84A7.5 7.5 0 1 1 31.46 17.85L26.02 29H38a8 8 0 0 1 0 16H10a8 8 0 0 1 0-16Z',
    // A slider and a button, cut out of the pad.
    'M11 34.75h13a2.25 2.25 0 0 1 0 4.5H11a2.25 2.25 0 0 1 0-4.5Z',
    'M33.25 37a3.25 3.25 0 1 0 6.5 0a3.25 3.25 0 1 0 -6.5 0Z',
    // The knob's trail.
    'M14.58 8.36a3.25 3.25 0 1 0 6.5 0a3.25 3.25 0 1 0 -6.5 0Z',
    'M6.68 11.87a2.25 2.25 0 1 0 4.5 0a2.25 2.25 0 1 0 -4.5 0Z',
  ].join(''),
};
