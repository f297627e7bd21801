// Drive or walk. Walking is paid, so a free user meets the paywall on the way.

import type { ReactElement } from 'react';
import { useAppView } from '../../context/EngineContext';
import { usePaidFeature } from '../../context/PaidFeatureContext';
import type { Mode } from '../../domain/records/fields';
import SegmentedControl from '../ui/SegmentedControl';
import { MODES } from './modes';

interface Props {
  value: Mode;
  onChange: (mode: Mode) => void;
}

export default function ModePicker({ value, onChange }: Props): ReactElement {
  const isPro = useAppView(view => view.isPro);
  const whenPaid = usePaidFeature();

  return (
    <SegmentedControl
      label="Travel mode"
      options={[
        { value: 'drive', ...MODES.drive },
        { value: 'walk', ...MODES.walk, locked: !isPro },
      ]}
      value={value}
      onChange={mode =>
        mode === 'walk'
          ? whenPaid('walking', () => onChange(mode))
          : onChange(mode)
      }
    />
  );
}
