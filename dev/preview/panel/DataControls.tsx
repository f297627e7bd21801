// Fills the history with sample trips, or wipes everything.

import { useState, useTransition, type ReactElement } from 'react';
import { phone } from '../previewPhone';
import { resetPreview } from '../savedPreview';
import Action from './Action';
import NumberField from './NumberField';
import Section from './Section';

const MAX_SAMPLES = 1000;

export default function DataControls(): ReactElement {
  const [count, setCount] = useState(60);
  const [isAdding, startAdding] = useTransition();
  return (
    <Section title="Data" status="Samples and reset" folded>
      <NumberField
        label="Sample trips"
        value={count}
        max={MAX_SAMPLES}
        onChange={setCount}
      />
      <Action
        disabled={!phone.app || isAdding}
        run={() =>
          startAdding(() =>
            phone.user.addSampleHistory(count, { seed: phone.now })
          )
        }
      >
        Add sample history
      </Action>
      <Action className="danger" run={resetPreview}>
        Reset everything
      </Action>
    </Section>
  );
}
