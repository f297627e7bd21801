// How alerts behave: calm mode, quiet hours, and a way to hear one now.

import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useDialog } from '../../context/DialogContext';
import { useAppView, useEngine } from '../../context/EngineContext';
import { useToast } from '../../context/ToastContext';
import { useCommand } from '../../hooks/useCommand';
import { useSettings } from '../../hooks/useSettings';
import Icon from '../ui/Icon';
import SettingsRow from '../ui/SettingsRow';
import PaidRow from './PaidRow';
import QuietHours from './QuietHours';
import SettingsGroup from './SettingsGroup';

export default function AlertSettings(): ReactElement {
  const engine = useEngine();
  const ask = useDialog();
  const showToast = useToast();
  const { run } = useCommand();
  const [settings, changeSettings] = useSettings();
  const canNotify = useAppView(
    view => view.permissions.notifications === 'granted'
  );

  function handleTest(): void {
    run(
      () => engine.sendTestAlert(),
      () =>
        showToast({
          message: 'The alert sounds in five seconds. Try locking the phone.',
        })
    );
  }

  function offerFix(): void {
    ask({
      title: 'Notifications are off',
      message:
        "Until they are on, Doorcue can't send you this test or your reminders.",
      actions: [
        {
          label: 'Turn on notifications',
          variant: 'primary',
          onPress: () => run(() => engine.fixPermission('notifications')),
        },
      ],
    });
  }

  return (
    <SettingsGroup label="Alerts">
      <PaidRow
        feature="calmMode"
        detail="The countdown never turns amber or red."
        toggle={{
          value: settings.calmMode,
          onChange: calmMode => changeSettings({ calmMode }),
        }}
      />
      <QuietHours />
      <SettingsRow
        label="Send a test alert"
        detail={
          canNotify ? 'Hear how leave-now sounds.' : 'Notifications are off.'
        }
        chevron={false}
        onPress={canNotify ? handleTest : offerFix}
      >
        <Icon icon={BellRing} color="action" />
      </SettingsRow>
    </SettingsGroup>
  );
}
