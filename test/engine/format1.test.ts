// Stored format 1, as the first release wrote it, must open whole in every later one.

import { createVirtualPhone } from '../../dev/phone/virtualPhone';
import stored from './format1.json';
import { at, history } from './setUp';

test('format 1 opens whole, and repeats no alert', async () => {
  const phone = createVirtualPhone({ now: at('09:35') });
  phone.storage.entries = { ...stored };
  phone.calendar.add({ title: 'Interview', startsAt: at('16:00') });
  phone.location.hasSignal = false;
  phone.faults.airplaneMode = true;
  await phone.launch();

  expect(await history(phone)).toMatchObject([
    { placeName: 'Office', outcome: 'arrived', deltaMin: -5 },
  ]);
  expect(phone.view).toMatchObject({
    status: 'ready',
    isPro: true,
    problems: { setAside: 0 },
    settings: {
      quietEnd: '06:30',
      customHex: '#AA3366',
      startAddress: { name: 'Home' },
    },
    underWay: [{ name: 'School' }],
    queue: [
      {
        name: 'Café 東京',
        state: 'active',
        routeIndex: 1,
        leaveAt: at('12:27'),
      },
      { name: '12 Harbour Street', important: true, leaveAt: at('15:20') },
      { name: 'Office', source: 'template', leaveAt: at('08:35', 7) },
    ],
    templates: [{ arriveTime: '09:00', weekdays: [1] }],
  });
  expect(phone.view.places).toHaveLength(3);
  expect(phone.log).toMatchObject({ alerts: [], geocodes: [] });
});
