import { setFocus } from './doubles/appState';
import { radio } from './doubles/radio';
import { layOut, pass } from '../support/app';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../../App';
import { FakeDisplay } from '../../../dev/FakeDisplay';
import { FakeTiltSensor } from '../../../dev/FakeTiltSensor';
import { bluetooth } from '../../services/bluetooth';
import { lifecycle } from '../../services/lifecycle';
import { BluetoothLink } from '../../services/link/BluetoothLink';
import { itemLike, panelWith } from '../support/everyItem';
import { tap, touchItem } from '../support/touches';

/** The calls that reach the native module within `ms`. */
async function nativeCalls(ms = 0) {
  for (let left = ms; left >= 0; left -= 100) {
    await act(() => radio.run());
    await pass(Math.min(left, 100));
  }
  return radio.log.splice(0);
}

test('a command typed in Traffic is sent, although Android reports lost focus under the sheet', async () => {
  const panel = panelWith([itemLike('button', { props: { repeatMs: null } })], {
    heartbeat: { message: 'hb', everyMs: 1000 },
  });
  const key = `interface:${panel.id}`;
  const services = {
    bluetooth,
    lifecycle,
    link: new BluetoothLink(bluetooth, lifecycle),
    display: new FakeDisplay(),
    tilt: new FakeTiltSensor(),
    storage: {
      getAllKeys: async () => [key],
      getItem: async (asked) => (asked === key ? JSON.stringify(panel) : null),
      setItem: async () => {},
    },
  };
  radio.bonded = [{ name: 'HC-05', address: 'A', id: 'A', type: 'CLASSIC' }];
  render(<App services={services} />);
  await pass(0);
  await tap(/^Car/);
  await layOut();
  await tap('Connect');
  await nativeCalls();
  await tap(/HC-05/);
  await nativeCalls();
  await act(async () => radio.accept('A'));
  expect(await nativeCalls()).toEqual(['listen A', 'read A', 'write A hb\n']);

  await touchItem('button');
  await nativeCalls();
  await tap('Link status');
  expect(await nativeCalls(100)).toEqual(['write A S\n']);
  act(() => setFocus(false));

  fireEvent.changeText(screen.getByLabelText('Command'), 'help');
  await tap('Send');
  expect(await nativeCalls(1500)).toEqual(['write A help\n']);

  act(() => radio.receive('A', 'Меню\r\nChoose> '));
  await pass(500);
  expect(screen.getByText('Меню')).toBeOnTheScreen();
  expect(screen.getByText('Choose>')).toBeOnTheScreen();

  await tap('Close');
  act(() => setFocus(true));
  expect(await nativeCalls(100)).toEqual(['write A hb\n', 'check A']);
});
