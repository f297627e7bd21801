// Calendar auto-start, its calendars, and the words that mark a meeting important.

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppView, useEngine } from '../../context/EngineContext';
import type { PermissionStatus } from '../../domain/permissions';
import { useCommand } from '../../hooks/useCommand';
import { useSettings } from '../../hooks/useSettings';
import SettingsRow from '../ui/SettingsRow';
import PaidRow from './PaidRow';
import SettingsGroup from './SettingsGroup';

const OBSTACLES: Record<PermissionStatus, { reason?: string; fix?: string }> = {
  granted: {},
  askable: {
    reason: 'Needs access to your calendar.',
    fix: 'Allow calendar access',
  },
  blocked: {
    reason: "Calendar access is off in the phone's settings.",
    fix: "Open the phone's settings",
  },
  unavailable: { reason: 'This phone has no calendar.' },
};

export default function CalendarSettings(): ReactElement {
  const navigation = useNavigation();
  const engine = useEngine();
  const { run } = useCommand();
  const [{ calendarAutoStart, calendarIds }, changeSettings] = useSettings();
  const permission = useAppView(view => view.permissions.calendar);
  const isUnreadable = useAppView(view => view.problems.calendarUnreadable);
  const { reason, fix } = OBSTACLES[permission];
  const isOn = calendarAutoStart && permission === 'granted';

  return (
    <SettingsGroup label="Calendar">
      <SettingsRow
        label="Calendar auto-start"
        detail="Events with a place in the next 24 hours become trips."
        disabledReason={reason}
        error={
          isOn && isUnreadable
            ? "Your calendar couldn't be read just now. Doorcue keeps trying."
            : undefined
        }
        toggle={{
          value: isOn,
          onChange: value => changeSettings({ calendarAutoStart: value }),
        }}
      />
      {fix !== undefined && (
        <SettingsRow
          label={fix}
          onPress={() => run(() => engine.fixPermission('calendar'))}
        />
      )}
      {permission === 'granted' && (
        <SettingsRow
          label="Calendars"
          detail={
            calendarIds ? `${calendarIds.length || 'None'} chosen` : 'All'
          }
          onPress={() => navigation.navigate('Calendars')}
        />
      )}
      <PaidRow
        feature="meetings"
        detail="Keywords in an event's title add 5 min."
        onPress={() => navigation.navigate('MeetingKeywords')}
      />
    </SettingsGroup>
  );
}
