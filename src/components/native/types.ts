// Views that the platform draws. An entry point hands them in, like services.

import type { ComponentType } from 'react';
import type { Point } from '../../domain/geo';

export interface RouteMapProps {
  origin: Point | null;
  destination: Point;
  /** One line for each route. Empty while loading, or with no route. */
  lines: Point[][];
  selectedIndex: number;
  /** How much of the map the card above and the sheet below cover. */
  covered: { top: number; bottom: number };
  onSelect: (index: number) => void;
}

/** Values are wall-clock text, so no zone is involved. */
export interface WhenFieldProps {
  kind: 'date' | 'time';
  /** For screen readers. The row around the field shows its own label. */
  label: string;
  /** YYYY-MM-DD for a date, HH:mm for a time. */
  value: string;
  /** The earliest date on offer. */
  minDate?: string;
  onChange: (value: string) => void;
}

export interface NativeViews {
  /** Null where no map can mount. The route is then drawn in SVG. */
  RouteMap: ComponentType<RouteMapProps> | null;
  /** A compact value that opens the system's picker when tapped. */
  WhenField: ComponentType<WhenFieldProps>;
}
