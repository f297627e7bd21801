// Turns the remedy for a missing permission into an action for a banner.

import type { Action } from '../components/ui/types';
import { useEngine } from '../context/EngineContext';
import type { Remedy } from '../helpers/permissionNotices';
import { useCommand } from './useCommand';

export function useRemedy(): (remedy: Remedy) => Action {
  const engine = useEngine();
  const { run } = useCommand();
  return ({ permission, label }) => ({
    label,
    onPress: () => run(() => engine.fixPermission(permission)),
  });
}
