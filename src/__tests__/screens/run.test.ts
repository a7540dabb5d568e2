import { act, fireEvent, screen } from '@testing-library/react-native';

import * as thumb from '../../components/items/parts/Thumb';
import * as status from '../../components/Run/Status';
import { Traffic } from '../../core/protocol/Traffic';
import * as reading from '../../hooks/useReading';
import { drive, layOut, openRun, pass } from '../support/app';
import { everyItem, itemLike, panelWith } from '../support/everyItem';
import { tap, touchItem } from '../support/touches';

const perform = (name, actionName) =>
  act(async () =>
    fireEvent(screen.getByLabelText(name), 'accessibilityAction', { nativeEvent: { actionName } }),
  );

const explode = () => {
  throw new Error('Boom');
};

afterEach(() => jest.restoreAllMocks());

it('says "Not connected" at most once in 5 s', async () => {
  const toastAfterTouch = async () => {
    await (await touchItem('button')).lift();
    await pass(100);
    return screen.queryByText('Not connected');
  };
  await openRun(everyItem);
  expect(await toastAfterTouch()).toBeOnTheScreen();
  await pass(3000);
  await pass(1500);
  expect(await toastAfterTouch()).toBeNull();
  await pass(400);
  expect(await toastAfterTouch()).toBeOnTheScreen();
});

it('takes "Not connected" down on connecting', async () => {
  await openRun(everyItem);
  await (await touchItem('button')).lift();
  await tap('Connect');
  await tap(/Loopback/);
  await pass(600);
  expect(screen.queryByText('Not connected')).toBeNull();
});

it('lets a screen reader drive every control, and each action ends by itself', async () => {
  const { wire } = await drive(everyItem);
  await perform('Speed', 'increment');
  expect(screen.getByLabelText('Speed')).toHaveAccessibilityValue({ text: '13' });
  expect(wire().at(-1)).toBe('sp 13\n');
  await perform(/Hold to/, 'activate');
  await pass(500);
  expect(wire().slice(-2)).toEqual(['F\n', 'S\n']);
  await perform('Drive', 'left');
  await pass(500);
  expect(wire().slice(-2)).toEqual(['jx -50\njy 0\n', 'jx 0\njy 0\n']);
});

it.each(['slider', 'joystick'])('moves a %s’s thumb without rendering it', async (type) => {
  const renders = jest.spyOn(thumb, 'Thumb');
  const { wire } = await drive(panelWith([itemLike(type)]));
  expect(renders).toHaveBeenCalled();
  renders.mockClear();
  const finger = await touchItem(type);
  for (const x of [30, 60, 90]) {
    await finger.moveTo(x, 0);
    await pass(60);
  }
  expect(wire().length).toBeGreaterThanOrEqual(3);
  expect(renders).not.toHaveBeenCalled();
});

it('reads the traffic log only while its sheet is open', async () => {
  const reads = jest.spyOn(Traffic.prototype, 'lines');
  const { link } = await drive(everyItem);
  link.push('t 31\ngarbage\n');
  await pass(1000);
  expect(reads).not.toHaveBeenCalled();
  await tap('Link status');
  expect(screen.getByText('garbage')).toBeOnTheScreen();
  await tap('Close');
  await pass(1000);
  reads.mockClear();
  await pass(1000);
  expect(reads).not.toHaveBeenCalled();
});

describe('a crash', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

  it('in one item lets go of the others, and that item can be restarted', async () => {
    const { link, wire } = await drive(panelWith([itemLike('button'), itemLike('led')]));
    await touchItem('button');
    const fault = jest.spyOn(reading, 'useReading').mockImplementation(explode);
    link.push('t 31\n');
    await pass(100);
    expect(wire()).toEqual(['F\n', 'S\n']);

    fault.mockRestore();
    await tap(/This item stopped working/);
    expect(screen.getByLabelText('Hot: on')).toBeOnTheScreen();
  });

  it('in a screen lets go, and leaves a way back', async () => {
    const fault = jest.spyOn(status, 'StatusLine');
    const { wire } = await drive(everyItem);
    await touchItem('button');
    fault.mockImplementation(explode);
    const [run] = screen.UNSAFE_root.findAll(({ props }) => props.route?.name === 'Run');
    await act(async () => run.props.navigation.setParams({}));
    await layOut();
    expect(wire()).toEqual(['F\n', 'S\n']);
    expect(screen.getByText(/The cause: Boom/)).toBeOnTheScreen();

    await tap('Back');
    expect(screen.getByText('Interfaces (1)')).toBeOnTheScreen();
  });
});
