/** A letter Q drawn as an eye, as an SVG path in a 100 by 100 box with the nonzero fill rule. */
export const BRAND_MARK_PATH = [
  // Ring: the inner circle runs anticlockwise, which cuts it out.
  'M50 4a46 46 0 0 1 0 92a46 46 0 0 1 0-92zM50 19a31 31 0 0 0 0 62a31 31 0 0 0 0-62z',
  // Pupil and highlight.
  'M50 33a17 17 0 0 1 0 34a17 17 0 0 1 0-34zM56 39a5 5 0 0 0 0 10a5 5 0 0 0 0-10z',
  // Tail.
  'M83 72.4l12 12a7.5 7.5 0 0 1-10.6 10.6l-12-12z',
].join('');
