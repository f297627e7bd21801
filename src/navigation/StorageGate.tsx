// Holds the screens back until the stored data is open, and explains it when
// that cannot be done.

import Database from 'lucide-react-native/icons/database';
import Download from 'lucide-react-native/icons/download';
import type { PropsWithChildren, ReactNode } from 'react';
import Button from '../components/ui/Button';
import EmptyState from '../components/ui/EmptyState';
import Screen from '../components/ui/Screen';
import { useAppView, useEngine } from '../context/EngineContext';
import { useCommand } from '../hooks/useCommand';

export default function StorageGate({
  children,
}: PropsWithChildren): ReactNode {
  const engine = useEngine();
  const status = useAppView(view => view.status);
  const { run, busy } = useCommand();

  if (status === 'ready') return children;
  return (
    <Screen>
      {status === 'failed' && (
        <EmptyState
          icon={Database}
          tint="amber"
          title="Your trips couldn't be opened"
          message="Nothing has been changed or deleted. If trying again doesn't help, free some space or restart the phone."
        >
          <Button
            label="Try again"
            busy={busy}
            onPress={() => run(() => engine.start())}
          />
        </EmptyState>
      )}
      {status === 'newer' && (
        <EmptyState
          icon={Download}
          title="Update Doorcue"
          message="A newer version saved your trips, and this one can't read them. They are untouched, and will be here once you update."
        />
      )}
    </Screen>
  );
}
