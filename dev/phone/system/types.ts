// The parts of the phone that most of the others consult.

import type { PhoneLog } from '../log';
import type { FakeClock } from '../standIns/fakeClock';
import type { FakeLifecycle } from '../standIns/fakeLifecycle';
import type { FakePermissions } from '../standIns/fakePermissions';

export interface System {
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  log: PhoneLog;
  permissions: FakePermissions;
}
