// The name and icon of each way of travelling.

import type { LucideIcon } from 'lucide-react-native';
import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import type { Mode } from '../../domain/records/fields';

export const MODES: Record<Mode, { label: string; icon: LucideIcon }> = {
  drive: { label: 'Drive', icon: Car },
  walk: { label: 'Walk', icon: Footprints },
};
