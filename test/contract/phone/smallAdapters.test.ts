// The adapters that make one call each: the bridge, the icon and the device.

import type { Plan } from '../../../src/domain/plan/types';
import type { Services } from '../../../src/services/types';
import { boot, createAdapter } from './platform';

it('hands the plan over as JSON that a strict decoder accepts', async () => {
  const applyPlan = jest.fn();
  boot('ios', { DoorcuePlan: { applyPlan } });
  const bridge = createAdapter<Services['bridge']>('bridge/phoneBridge');
  await bridge.apply({ liveUntil: null, underWayTo: '🏠 Home\ud83c' } as Plan);

  expect(applyPlan).toHaveBeenCalledWith(
    '{"liveUntil":null,"underWayTo":"🏠 Home"}'
  );
});

it('chooses an icon by variant, then palette', async () => {
  const chooseIcon = jest.fn();
  boot('ios', { DoorcueIcon: { chooseIcon } });
  await createAdapter<Services['icon']>('icon/phoneIcon').choose(2, 7);

  expect(chooseIcon).toHaveBeenCalledWith(2, 7);
});

it('loads the device library only when the device is described', async () => {
  boot('android', {});
  const load = jest.fn(() => ({
    getVersion: () => '1.0',
    getBuildNumber: () => '12',
    getSystemName: () => 'Android',
    getSystemVersion: () => '16',
    getModel: () => 'Pixel 9',
  }));
  jest.doMock('react-native-device-info', load);
  const device = createAdapter<Services['device']>('device/phoneDevice');
  expect(load).not.toHaveBeenCalled();

  expect(await device.describe()).toEqual({
    version: '1.0',
    build: '12',
    system: 'Android 16',
    model: 'Pixel 9',
    runtime: expect.stringMatching(/^React Native \d+\.\d+\.\d+$/),
  });
});
