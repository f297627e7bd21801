// The one place where state changes. A pass applies a change, runs the rules,
// saves and publishes. Passes run one at a time and wait for nothing but storage.

import uuid from 'react-native-uuid';
import { advance } from '../domain/advance';
import { buildView, emptyView } from '../domain/buildView';
import { CommandError } from '../domain/errors';
import {
  EMPTY_STATE,
  patched,
  type Situation,
  type State,
} from '../domain/state';
import type { AppView, Problems } from '../domain/view';
import type { Services } from '../services/types';
import { NewerFormatError } from '../storage/format';
import { createStore } from '../storage/store';

type Change = (state: State, situation: Situation) => State;

export interface Core {
  services: Services;
  state(): State;
  situation(): Situation;
  view(): AppView;
  /** Whether the state is loaded. After a failure, each call tries again. */
  load(): Promise<boolean>;
  /** A change that the user asked for. It is saved, or it does not happen. */
  command(change: Change, deletedResultId?: string): Promise<void>;
  /** A change in the world. It holds even if it cannot be saved yet. */
  observe(change?: Change): Promise<void>;
  loadHistory(): Promise<void>;
  markCaughtUp(instant: number): void;
  report(problems: Partial<Problems>): void;
  subscribe(listener: () => void): () => void;
}

export function createCore(services: Services, afterPass: () => void): Core {
  const { clock, lifecycle } = services;
  const store = createStore(services.storage);
  const listeners = new Set<() => void>();
  let state = EMPTY_STATE;
  let view = emptyView(clock.zone());
  let isLoaded = false;
  let caughtUpTo = 0;
  let lastInLine: Promise<unknown> = Promise.resolve();

  function inTurn<T>(task: () => Promise<T>): Promise<T> {
    const result = lastInLine.then(task);
    lastInLine = result.catch(() => undefined);
    return result;
  }

  function situation(): Situation {
    return {
      now: clock.now(),
      zone: clock.zone(),
      onScreen: lifecycle.isOnScreen(),
      caughtUpTo,
      newId: () => uuid.v4(),
    };
  }

  function publish(next: AppView): void {
    if (next === view) return;
    view = next;
    listeners.forEach(listener => listener());
  }

  function report(problems: Partial<Problems>): void {
    publish(patched(view, { problems: { ...view.problems, ...problems } }));
  }

  function adopt(next: State, current: Situation, unsaved: boolean): void {
    state = next;
    const results = store.history();
    const built = buildView(state, current, view);
    publish(
      results && results !== view.history.results
        ? { ...built, history: { status: 'ready', results } }
        : built
    );
    report({ unsaved });
    afterPass();
  }

  async function load(): Promise<boolean> {
    if (isLoaded) return true;
    try {
      state = await store.load(essentials => {
        const current = situation();
        publish(buildView(advance(essentials, current), current, view));
      });
      isLoaded = true;
    } catch (error) {
      const status = error instanceof NewerFormatError ? 'newer' : 'failed';
      publish({ ...emptyView(clock.zone()), status });
    }
    return isLoaded;
  }

  async function command(change: Change, deletedId?: string): Promise<void> {
    if (!isLoaded) throw new CommandError('Your trips could not be loaded.');
    const current = situation();
    const next = advance(change(state, current), current);
    const saved = await store.save(next, deletedId).catch(() => {
      throw new CommandError(
        'That could not be saved. Free up some space and try again.'
      );
    });
    adopt(saved, current, false);
  }

  async function observe(change?: Change): Promise<void> {
    if (!isLoaded) return;
    const current = situation();
    const next = advance(change?.(state, current) ?? state, current);
    const saved = await store.save(next).catch(() => null);
    adopt(saved ?? next, current, saved === null);
  }

  async function loadHistory(): Promise<void> {
    if (!isLoaded || view.history.status === 'ready') return;
    try {
      await store.loadHistory();
      await observe();
    } catch {
      publish({ ...view, history: { status: 'failed', results: [] } });
    }
  }

  return {
    services,
    state: () => state,
    situation,
    view: () => view,
    load: () => inTurn(load),
    command: (change, deletedId) => inTurn(() => command(change, deletedId)),
    observe: change => inTurn(() => observe(change)),
    loadHistory: () => inTurn(loadHistory),
    markCaughtUp(instant) {
      caughtUpTo = instant;
    },
    report,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
