// An icon's mark as shapes, without colours, so that any palette can paint it.

/** Marks are drawn on a square with sides of this length. */
export const MARK_CANVAS = 100;

/** The corner radius that makes that square look like a launcher icon. */
export const TILE_RADIUS = 22.5;

export interface MarkShape {
  /** SVG path data. Fills use the even-odd rule; lines have round ends. */
  path: string;
  role: 'ink' | 'highlight';
  /** Null for a filled shape. */
  lineWidth: number | null;
}

export interface Mark {
  name: string;
  shapes: MarkShape[];
}
