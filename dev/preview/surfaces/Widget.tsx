// A home-screen widget's tile, which says so when there is no trip.

import type { PropsWithChildren, ReactElement } from 'react';
import type { Tone } from '../../../src/domain/countdown';

interface Props extends PropsWithChildren {
  size: 'small' | 'medium' | 'large';
  tone?: Tone;
}

export default function Widget({ size, tone, children }: Props): ReactElement {
  return (
    <div className={`tile widget ${size}`} data-tone={tone}>
      {children ?? (
        <div className="nothing">
          <b>No trip</b>
          <small>Tap to add one</small>
        </div>
      )}
    </div>
  );
}
