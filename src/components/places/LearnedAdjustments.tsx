// What history has trimmed from a place's buffer, and the way to reset it.

import type { ReactElement } from 'react';
import { useDialog } from '../../context/DialogContext';
import { useAppView, useEngine } from '../../context/EngineContext';
import type { Place } from '../../domain/records/place';
import { describeLearned } from '../../helpers/placeWords';
import { useCommand } from '../../hooks/useCommand';
import PaidRow from '../settings/PaidRow';
import SettingsGroup from '../settings/SettingsGroup';
import SettingsRow from '../ui/SettingsRow';

const HOW_IT_LEARNS =
  'Three early arrivals in a row on one weekday trim its buffer.';

interface Props {
  place: Place;
}

export default function LearnedAdjustments({ place }: Props): ReactElement {
  const engine = useEngine();
  const ask = useDialog();
  const { run } = useCommand();
  const isPro = useAppView(view => view.isPro);
  const learned = describeLearned(place);

  function handleReset(): void {
    ask({
      title: 'Reset what was learned?',
      message: 'The full buffer applies again, and only later trips count.',
      actions: [
        {
          label: 'Reset',
          variant: 'danger',
          onPress: () => run(() => engine.resetLearned(place.id)),
        },
      ],
    });
  }

  return (
    <SettingsGroup label="Learned">
      {!isPro && <PaidRow feature="learned" detail={HOW_IT_LEARNS} />}
      {isPro && learned.length === 0 && (
        <SettingsRow label="Nothing learned yet" detail={HOW_IT_LEARNS} />
      )}
      {isPro && learned.length > 0 && (
        <>
          {learned.map(line => (
            <SettingsRow
              key={line}
              label={line}
              detail="You kept arriving early."
            />
          ))}
          <SettingsRow
            label="Reset learned adjustments"
            danger
            onPress={handleReset}
          />
        </>
      )}
    </SettingsGroup>
  );
}
