// The whole app with a phone's own components, on the virtual phone. The browser
// tests never reach the native map, the pickers or Android's back button.

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import App from '../../../App';
import type { PhoneOptions } from '../../../dev/phone/types';
import { createVirtualPhone } from '../../../dev/phone/virtualPhone';
import { createPhoneViews } from '../../../src/components/native/phoneViews';
import type { NativeViews } from '../../../src/components/native/types';
import { MINUTE } from '../../../src/domain/time';

const mockFit = jest.fn();

// These need native code as soon as they are imported or mounted.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ fitToCoordinates: mockFit }));
    return createElement('MapView', { testID: 'map', ...props });
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: 'Marker',
    Polyline: 'Polyline',
  };
});

// With a cold cache, the first render compiles most of React Native.
jest.setTimeout(240_000);

afterEach(() => jest.restoreAllMocks());

async function openApp(
  options: PhoneOptions,
  views: Partial<NativeViews> = {}
) {
  const phone = createVirtualPhone(options);
  await phone.user.onboard();
  await phone.user.addPlace('Office');
  const { engine, services } = phone.app!;
  render(
    <App
      engine={engine}
      services={services}
      views={{ ...createPhoneViews({ hasMap: true }), ...views }}
    />
  );

  async function press(name: string | RegExp) {
    fireEvent.press(await screen.findByRole('button', { name }));
    await act(() => phone.settle());
  }
  return { phone, press };
}

test('an iPhone goes from its picker, over its map, to the countdown', async () => {
  const { phone, press } = await openApp({ paid: true });
  await press('No trip — add one');
  await press(/^Office/);
  fireEvent(screen.getByLabelText('Arrival time'), 'change', {
    nativeEvent: { timestamp: Date.UTC(2001, 0, 1, 9, 30) },
  });
  await press('Save');
  expect(screen.getByText('Leave at 09:00')).toBeOnTheScreen();

  const map = screen.getByTestId('map');
  const drawn = (type: string) => map.findAll(node => node.type === type);
  fireEvent(map, 'layout', { nativeEvent: { layout: { height: 700 } } });
  expect(mockFit).not.toHaveBeenCalled();
  fireEvent(map, 'mapReady');
  expect(mockFit).toHaveBeenCalledWith(
    expect.arrayContaining(
      drawn('Marker').map(({ props }) => props.coordinate)
    ),
    expect.anything()
  );
  expect([drawn('Marker').length, drawn('Polyline').length]).toEqual([2, 3]);

  fireEvent.press(drawn('Polyline')[0]!);
  await press('Confirm');
  await act(() => phone.advance(MINUTE));
  expect(screen.getByTestId('countdown')).toHaveAccessibleName(
    'On schedule: Leave in 56 minutes for Office.'
  );
});

test("Android's dialog gets and gives wall-clock time, far from GMT", async () => {
  const { press } = await openApp({
    platform: 'android',
    zone: 'Pacific/Auckland',
    uses24Hour: false,
  });
  jest.replaceProperty(Platform, 'OS', 'android');
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
  await press('No trip — add one');
  await press('Arrival time, 8:00 PM');

  const [asked] = open.mock.calls[0]!;
  expect(asked).toMatchObject({
    mode: 'time',
    is24Hour: false,
    timeZoneName: 'GMT',
  });
  expect(asked.value.getUTCHours()).toBe(20);
  const timestamp = asked.value.getTime() + 75 * MINUTE;
  act(() =>
    asked.onValueChange!(
      { nativeEvent: { timestamp, utcOffset: 0 } },
      new Date(timestamp)
    )
  );
  expect(screen.getByText('9:15 PM')).toBeOnTheScreen();
  expect(screen.getByText('In 2 h 15 min')).toBeOnTheScreen();
});

test("a dialog hides the screen from screen readers until Android's back closes it", async () => {
  const { phone, press } = await openApp({ platform: 'android' });
  await act(() => phone.user.addTrip());
  jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await press('End trip');
  expect(screen.queryAllByTestId('countdown').length).toBe(0);

  const goBack = listen.mock.calls.at(-1)![1] as () => boolean;
  act(() => expect(goBack()).toBe(true));
  expect(screen.getByTestId('countdown')).toHaveTextContent('35 min');
});

test('a screen that throws shows a way back, and the countdown goes on', async () => {
  const { phone, press } = await openApp(
    {},
    {
      WhenField: () => {
        throw new Error('Broken');
      },
    }
  );
  await act(() => phone.user.addTrip());
  jest.spyOn(console, 'error').mockReturnValue();
  await press('Edit');
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();

  await act(() => phone.advance(2 * MINUTE));
  await press('Go back');
  expect(screen.getByTestId('countdown')).toHaveTextContent('33 min');
});
