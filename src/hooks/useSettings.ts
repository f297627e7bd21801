// The settings, and how to change them. A change shows at once, so that a switch
// never springs back and quick taps build on each other; a failed one is undone.

import { useState } from 'react';
import { useAppView, useEngine } from '../context/EngineContext';
import type { Settings } from '../domain/records/settings';
import { useCommand } from './useCommand';

type Change = Partial<Settings>;

export function useSettings(): [Settings, (change: Change) => void] {
  const engine = useEngine();
  const { run } = useCommand();
  const saved = useAppView(view => view.settings);
  const [saving, setSaving] = useState<Change[]>([]);

  function changeSettings(change: Change): void {
    setSaving(changes => [...changes, change]);
    run(() =>
      engine
        .changeSettings(change)
        .finally(() =>
          setSaving(changes => changes.filter(other => other !== change))
        )
    );
  }

  return [
    saving.reduce<Settings>((all, change) => ({ ...all, ...change }), saved),
    changeSettings,
  ];
}
