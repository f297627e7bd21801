// Stands where the history would be while it loads, can't be read, or is empty.

import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useAppView, useEngine } from '../../context/EngineContext';
import { useCommand } from '../../hooks/useCommand';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Loading from '../ui/Loading';

interface Props {
  icon: LucideIcon;
  /** What this screen will show once a trip has finished. */
  message: string;
}

export default function NoHistory({ icon, message }: Props): ReactElement {
  const engine = useEngine();
  const status = useAppView(view => view.history.status);
  const { run, busy } = useCommand();

  if (status === 'loading') return <Loading label="Opening your history…" />;
  if (status === 'ready') {
    return (
      <EmptyState icon={icon} title="No finished trips" message={message} />
    );
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      tint="amber"
      title="Your history couldn't be opened"
      message="Nothing has been deleted, and your countdown isn't affected."
    >
      <Button
        label="Try again"
        busy={busy}
        onPress={() => run(() => engine.loadHistory())}
      />
    </EmptyState>
  );
}
