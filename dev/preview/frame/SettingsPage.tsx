// Stands in for the page of the phone's settings that the app sent the user to.

import type { ReactElement } from 'react';
import type {
  PermissionName,
  PermissionStatus,
} from '../../../src/domain/permissions';
import Action from '../panel/Action';
import { PERMISSION_LABELS } from '../permissionLabels';
import { phone } from '../previewPhone';

export default function SettingsPage({
  name,
}: {
  name: PermissionName;
}): ReactElement {
  function answer(status: PermissionStatus): Promise<void> {
    phone.permissions.settingsPage = null;
    return phone.setPermission(name, status);
  }

  return (
    <div className="system-page">
      <div className="tile" role="dialog" aria-label="Phone settings">
        <small>Phone settings for Doorcue</small>
        <b>{PERMISSION_LABELS[name]}</b>
        <footer>
          <Action run={() => answer('blocked')}>Off</Action>
          <Action run={() => answer('granted')}>On</Action>
        </footer>
      </div>
    </div>
  );
}
