// The lifecycle adapter: every wake reaches the engine, and is finished after it.

import type { LifecycleService } from '../../../src/services/lifecycle/types';
import { boot, createAdapter, EMITTER, settle, type System } from './platform';

function phoneOn(system: System, currentState = 'background') {
  const native = {
    onWake: jest.fn(),
    startListening: jest.fn(),
    finishWake: jest.fn(),
  };
  const { AppRegistry, AppState, DeviceEventEmitter, Linking } = boot(system, {
    DoorcueWake: native,
    NotifeeApiModule: EMITTER,
  });
  Object.assign(AppState, { currentState });
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const lifecycle = createAdapter<LifecycleService>('lifecycle/phoneLifecycle');
  const lastListener = (add: unknown) =>
    (add as jest.Mock).mock.lastCall.at(-1);

  return {
    lifecycle,
    native,
    engine: jest.fn<Promise<void>, [string]>(async () => {}),
    enter: lastListener(AppState.addEventListener),
    sendWake: lastListener(native.onWake),
    runTask: new Map(register.mock.calls).get('DoorcueWake')!(),
    openLink: (url: string) => lastListener(Linking.addEventListener)({ url }),
    emit: (name: string, type: number) =>
      DeviceEventEmitter.emit(`app.notifee.${name}`, { type, detail: {} }),
  };
}

it('follows the app on and off screen, through a prompt on iOS', () => {
  const { lifecycle, engine, enter } = phoneOn('ios', 'inactive');
  lifecycle.onWake(engine);
  const states = [
    'background',
    'active',
    'inactive',
    'active',
    'inactive',
    'background',
  ];
  const onScreen = states.map(state => {
    enter(state);
    return lifecycle.isOnScreen();
  });

  expect(onScreen).toEqual([false, true, true, true, true, false]);
  expect(engine.mock.calls.flat()).toEqual(['open', 'open', 'hide']);
});

it('knows how it was launched, and that only Android wakes unattended', () => {
  const ios = phoneOn('ios', 'active').lifecycle;
  const android = phoneOn('android', 'background').lifecycle;

  expect([ios.isOnScreen(), ios.wakesUnattended]).toEqual([true, false]);
  expect([android.isOnScreen(), android.wakesUnattended]).toEqual([
    false,
    true,
  ]);
});

it('finishes a native wake only when the engine has', async () => {
  const { lifecycle, native, sendWake } = phoneOn('ios');
  let finish = () => {};
  lifecycle.onWake(() => new Promise(resolve => (finish = resolve)));
  sendWake({ wakeId: 4, reason: 'fix' });
  await settle();
  expect(native.finishWake).not.toHaveBeenCalled();

  finish();
  await settle();
  expect(native.finishWake).toHaveBeenCalledWith(4);
});

it('holds wakes that come before the engine listens', async () => {
  const { lifecycle, native, engine, enter, runTask } = phoneOn('android');
  const finished = jest.fn();
  void runTask({ reason: 'boot' }).then(finished);
  enter('active');
  await settle();
  expect(finished).not.toHaveBeenCalled();
  expect(native.startListening).not.toHaveBeenCalled();

  lifecycle.onWake(engine);
  await settle();
  expect(engine.mock.calls.flat()).toEqual(['boot', 'open']);
  expect(finished).toHaveBeenCalled();
  expect(native.startListening).toHaveBeenCalledTimes(1);
});

it('finishes a wake whose work fails, and takes an unknown reason as a tick', async () => {
  const { lifecycle, native, engine, sendWake, runTask } = phoneOn('android');
  lifecycle.onWake(engine.mockRejectedValue(new Error('Disk full')));

  await expect(runTask(null)).resolves.toBeUndefined();
  await sendWake({ wakeId: 5, reason: 'something new' });
  expect(native.finishWake).toHaveBeenCalledWith(5);
  expect(engine.mock.calls.flat()).toEqual(['tick', 'tick']);
});

it.each([
  ['doorcue://home', 1],
  ['doorcue://home/?from=widget', 1],
  ['doorcue://homework', 0],
])('opens Home for the link %s %i times', (url, times) => {
  const { lifecycle, openLink } = phoneOn('ios');
  const openHome = jest.fn();
  lifecycle.onOpenHome(openHome);
  openLink(url);

  expect(openHome).toHaveBeenCalledTimes(times);
});

it.each(['notification-event', 'notification-event-background'])(
  'opens Home for a press sent as %s, until told to stop',
  name => {
    const { lifecycle, emit } = phoneOn('ios');
    const { EventType } = jest.requireActual('react-native-notify-kit');
    const openHome = jest.fn();
    const stop = lifecycle.onOpenHome(openHome);
    emit(name, EventType.DELIVERED);
    emit(name, EventType.PRESS);
    stop();
    emit(name, EventType.PRESS);

    expect(openHome).toHaveBeenCalledTimes(1);
  }
);
