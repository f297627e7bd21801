// The car or the walker, ringed in the user's colour.

import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import type { Countdown } from './countdowns';

export default function ModeBadge({ trip, accent }: Countdown): ReactElement {
  const Icon = trip.mode === 'walk' ? Footprints : Car;
  const color = `light-dark(${accent.light}, ${accent.dark})`;
  return (
    <span
      aria-hidden
      className="mode-badge"
      style={{ color, borderColor: accent.exact }}
    >
      <Icon size={13} color="currentColor" />
    </span>
  );
}
