// The queue's screen-reader actions, which a browser does not have.

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../../App';
import { createVirtualPhone } from '../../../dev/phone/virtualPhone';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
// As Metro resolves it. Jest would take a build that has lost its worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual(
    'react-native-gesture-handler/src/components/ReanimatedSwipeable'
  )
);

// With a cold cache, the first render compiles most of React Native.
jest.setTimeout(240_000);

it('moves and deletes a trip without a gesture', async () => {
  const phone = createVirtualPhone();
  await phone.user.onboard();
  await phone.user.addTrip({ to: 'School' });
  await phone.user.addTrip({ to: 'Office', inMin: 120 });
  const { engine, services } = phone.app!;
  render(
    <App
      engine={engine}
      services={services}
      views={{ RouteMap: null, WhenField: () => null }}
    />
  );
  fireEvent.press(await screen.findByText('Queue'));

  const firstCard = () => screen.getAllByHintText('Opens the map')[0]!;
  const queued = () => phone.view.queue.map(({ name }) => name);
  async function perform(actionName: string) {
    fireEvent(firstCard(), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await act(() => phone.settle());
  }

  expect(firstCard().props.accessibilityActions).toMatchObject([
    { label: 'Edit' },
    { label: 'Move down' },
    { label: 'Delete' },
  ]);
  await perform('Move down');
  await perform('Delete');
  expect(queued()).toEqual(['Office', 'School']);

  fireEvent.press(screen.getByRole('button', { name: 'Delete trip' }));
  await act(() => phone.settle());
  expect(queued()).toEqual(['School']);
});
