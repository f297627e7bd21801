// The phone's entry point, launched by Android with no screen.

import { boot, EMITTER } from './platform';

jest.mock('../../../App', () => () => null);
jest.mock('../../../src/components/native/phoneViews', () => ({}));

const nothing = async () => [];
const granted = async () => 'granted';

it('runs the engine on the real adapters, and ends the task once the plan is applied', async () => {
  const applyPlan = jest.fn(async (_json: string) => {});
  const { AppRegistry } = boot('android', {
    DoorcueAccess: { accessStatus: granted },
    DoorcueClock: {
      zoneName: () => 'UTC',
      uses24HourClock: () => true,
      offsetMinutesAt: () => 0,
    },
    DoorcueIcon: {},
    DoorcueLocation: { storedFixes: nothing, currentFix: async () => null },
    DoorcuePlan: { applyPlan },
    DoorcueStore: {
      onTransaction() {},
      isStoreAvailable: () => false,
      ownedProductIds: nothing,
    },
    DoorcueWake: { onWake() {}, startListening() {} },
    HtmlToPdf: {},
    NotifeeApiModule: {
      ...EMITTER,
      getTriggerNotifications: nothing,
      getDisplayedNotifications: nothing,
    },
    RNAsyncStorage: {
      getKeys: nothing,
      getValues: nothing,
      setValues: nothing,
    },
    RNCGeolocation: EMITTER,
    RNFSManager: EMITTER,
    RNKeychainManager: { getConstants: () => ({}) },
    RNPermissions: { check: granted },
    RNShare: { getConstants: () => ({}) },
  });
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  jest.requireActual('../../../index');

  await new Map(registerTask.mock.calls).get('DoorcueWake')!()({
    reason: 'boot',
  });

  expect(AppRegistry.getAppKeys()).toContain('Doorcue');
  expect(JSON.parse(applyPlan.mock.lastCall![0])).toMatchObject({
    snapshot: { trips: [] },
    location: 'off',
  });
});
