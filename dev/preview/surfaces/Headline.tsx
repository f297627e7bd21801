// The number, under the words that lead into it.

import type { ReactElement } from 'react';
import type { Countdown } from './countdowns';

export default function Headline({
  caption,
  figure,
  tone,
}: Countdown): ReactElement {
  return (
    <div className="headline" data-tone={tone}>
      <div className="label">{caption}</div>
      <div className="figure" role="timer">
        {figure}
      </div>
    </div>
  );
}
