// Where a trip starts: the phone's position or the start address, unless the user
// types another. With neither of those, an address must be typed.

import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { spotOf, type Spot } from '../../domain/geo';
import type { UsualOrigin } from '../../hooks/useTripForm';
import Button from '../ui/Button';
import PlaceSearch from '../ui/PlaceSearch';
import ChosenPlace from './ChosenPlace';

const LABEL = 'Starting point';

interface Props {
  typed: Spot | null;
  usual: UsualOrigin | null;
  error?: string;
  onChange: (origin: Spot | null) => void;
}

export default function OriginField({
  typed,
  usual,
  error,
  onChange,
}: Props): ReactElement {
  const shown = typed ?? usual;
  const handlePick = (spot: Spot): void => onChange(spotOf(spot));

  if (!shown) {
    return (
      <PlaceSearch
        label={LABEL}
        placeholder="Where will you start?"
        error={error}
        onPick={handlePick}
      />
    );
  }

  return (
    <>
      <ChosenPlace
        label={LABEL}
        name={shown.name}
        address={shown.address}
        icon={!typed && usual?.isPhone ? LocateFixed : House}
        onPick={handlePick}
      />
      {typed && usual && (
        <Button
          label={
            usual.isPhone ? 'Use current location' : 'Use my start address'
          }
          variant="text"
          onPress={() => onChange(null)}
        />
      )}
    </>
  );
}
