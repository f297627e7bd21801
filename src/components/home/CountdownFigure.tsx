// The one big number, with its units set small. A screen reader hears it as a
// whole sentence.

import type { ReactElement } from 'react';
import type { Tone } from '../../domain/countdown';
import type { CountdownWords } from '../../helpers/countdownWords';
import type { TextVariant } from '../../theme/theme';
import AppText from '../ui/AppText';

const SIZES: Record<CountdownWords['kind'], TextVariant> = {
  minutes: 'countdown',
  hours: 'countdownLong',
  clock: 'countdownLong',
  now: 'figure',
};

const UNIT = /( (?:h|min|AM|PM) ?)/;

interface Props {
  words: CountdownWords;
  sentence: string;
  tone: Tone;
}

export default function CountdownFigure({
  words,
  sentence,
  tone,
}: Props): ReactElement {
  return (
    <AppText
      testID="countdown"
      role="timer"
      aria-label={sentence}
      variant={SIZES[words.kind]}
      color={tone}
      centered
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {words.figure.split(UNIT).map(piece =>
        UNIT.test(piece) ? (
          <AppText key={piece} variant="unit" color={tone}>
            {piece}
          </AppText>
        ) : (
          piece
        )
      )}
    </AppText>
  );
}
