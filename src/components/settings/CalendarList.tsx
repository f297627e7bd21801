// The phone's calendars, account by account, each with its switch.

import type { ReactElement } from 'react';
import type { DeviceCalendar } from '../../domain/calendar/types';
import { useSettings } from '../../hooks/useSettings';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import SettingsRow from '../ui/SettingsRow';
import SettingsGroup from './SettingsGroup';

interface Props {
  calendars: DeviceCalendar[];
}

export default function CalendarList({ calendars }: Props): ReactElement {
  const [{ calendarIds }, changeSettings] = useSettings();
  const ids = calendars.map(({ id }) => id);
  const chosen = new Set(calendarIds ?? ids);
  const accounts = [...new Set(calendars.map(({ account }) => account))];

  function handleChoose(changed: string, isChosen: boolean): void {
    changeSettings({
      calendarIds: ids.filter(id =>
        id === changed ? isChosen : chosen.has(id)
      ),
    });
  }

  return (
    <>
      <AppText variant="small" color="secondary">
        Auto-start reads these calendars, and never changes them. Turning one
        off removes the trips from it that you have not confirmed.
      </AppText>
      {accounts.map(account => (
        <SettingsGroup key={account} label={account || 'On this phone'}>
          {calendars
            .filter(calendar => calendar.account === account)
            .map(({ id, title }) => (
              <SettingsRow
                key={id}
                label={title || 'Untitled calendar'}
                toggle={{
                  value: chosen.has(id),
                  onChange: isChosen => handleChoose(id, isChosen),
                }}
              />
            ))}
        </SettingsGroup>
      ))}
      {!ids.some(id => chosen.has(id)) && (
        <Banner
          tint="amber"
          message="With no calendar chosen, no event becomes a trip."
        />
      )}
    </>
  );
}
