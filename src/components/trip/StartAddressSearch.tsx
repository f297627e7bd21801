// A place search that saves what is picked as the start address.

import type { ReactElement } from 'react';
import { useEngine } from '../../context/EngineContext';
import { spotOf, type Spot } from '../../domain/geo';
import { useCommand } from '../../hooks/useCommand';
import PlaceSearch from '../ui/PlaceSearch';

interface Props {
  onSaved: () => void;
}

export default function StartAddressSearch({ onSaved }: Props): ReactElement {
  const engine = useEngine();
  const { run, busy } = useCommand();

  function handlePick(spot: Spot): void {
    if (busy) return;
    run(() => engine.changeSettings({ startAddress: spotOf(spot) }), onSaved);
  }

  return (
    <PlaceSearch
      label="Start address"
      placeholder="Street and town"
      onPick={handlePick}
    />
  );
}
