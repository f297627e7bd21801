// The heights at which the map's sheet rests.

/** How much of the map the sheet covers when it opens. */
export const OPENING_SHARE = 0.42;

export const SHEET_STOPS = [
  '20%',
  `${Math.round(OPENING_SHARE * 100)}%`,
  '100%',
];
export const OPENING_STOP = 1;
