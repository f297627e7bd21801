// The quiet hours' switch and, once it is on, their start and end.

import type { ReactElement } from 'react';
import { useAppView } from '../../context/EngineContext';
import { useNativeViews } from '../../context/ServicesContext';
import { useSettings } from '../../hooks/useSettings';
import SettingsRow from '../ui/SettingsRow';
import PaidRow from './PaidRow';

const OFF = { quietStart: null, quietEnd: null };

export default function QuietHours(): ReactElement {
  const { WhenField } = useNativeViews();
  const isPro = useAppView(view => view.isPro);
  const [{ quietStart, quietEnd }, changeSettings] = useSettings();
  const isOn = isPro && quietStart !== null && quietEnd !== null;
  // Hours that were chosen before paid access lapsed come back with it.
  const hours = {
    quietStart: quietStart ?? '22:00',
    quietEnd: quietEnd ?? '07:00',
  };

  return (
    <>
      <PaidRow
        feature="quietHours"
        detail="Mutes reminders. The leave-now alert always sounds."
        toggle={{
          value: isOn,
          onChange: value => changeSettings(value ? hours : OFF),
        }}
      />
      {isOn && (
        <>
          <SettingsRow label="Quiet from">
            <WhenField
              kind="time"
              label="Quiet from"
              value={quietStart}
              onChange={time => changeSettings({ quietStart: time })}
            />
          </SettingsRow>
          <SettingsRow
            label="Quiet until"
            detail={quietEnd < quietStart ? 'The next day' : undefined}
            error={
              quietStart === quietEnd
                ? 'The start and end are the same, so nothing is muted.'
                : undefined
            }
          >
            <WhenField
              kind="time"
              label="Quiet until"
              value={quietEnd}
              onChange={time => changeSettings({ quietEnd: time })}
            />
          </SettingsRow>
        </>
      )}
    </>
  );
}
