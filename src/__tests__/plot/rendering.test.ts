import { act, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import * as box from '../../components/items/parts/Box';
import * as text from '../../components/items/parts/ItemText';
import * as lines from '../../components/items/plot/Chart/Lines';
import { Plotter } from '../../core/plot/Plotter';
import { drive, layOut, pass } from '../support/app';
import { everyItem, itemLike, panelWith } from '../support/everyItem';
import { tap } from '../support/touches';

const plotOf = (id, colour) =>
  itemLike('plot', { props: { listenIds: [id], lineColors: [colour], windowSec: 2 } });

/** Every item is made of Boxes, so none can render without one being seen. */
let spies;

beforeEach(() => {
  spies = {
    box: jest.spyOn(box, 'Box'),
    text: jest.spyOn(text, 'ItemText'),
    lines: jest.spyOn(lines, 'Lines'),
    path: jest.spyOn(Path.prototype, 'render'),
    draw: jest.spyOn(Plotter.prototype, 'draw'),
  };
});
afterEach(() => jest.restoreAllMocks());

/** What is drawn and rendered in the half second after `chunk` arrives. */
async function workFor(link, chunk) {
  await pass(500);
  Object.values(spies).forEach((spy) => spy.mockClear());
  act(() => link.push(chunk));
  await pass(500);
  return {
    boxes: spies.box.mock.calls.length,
    texts: [...new Set(spies.text.mock.calls.map(([props]) => props.text))],
    strokes: [...new Set(spies.path.mock.contexts.map(({ props }) => props.stroke))],
    moving: new Set(spies.lines.mock.calls.map(([props]) => props.frames)).size,
    drawing: new Set(spies.draw.mock.contexts).size,
  };
}

const NO_WORK = { boxes: 0, texts: [], strokes: [], moving: 0, drawing: 0 };

test('a reading renders only the numbers and lines that listen for it', async () => {
  const { link } = await drive(panelWith([...everyItem.items, plotOf('z', '#7048E8')]));
  expect(await workFor(link, 'nobody 5\n')).toEqual(NO_WORK);
  expect(await workFor(link, 'z 253\n')).toEqual({
    boxes: 1,
    texts: ['25.3'],
    strokes: ['#7048E8'],
    moving: 1,
    drawing: 1,
  });
});

test('a plot scrolls without painting when data stops, and rests once it is empty', async () => {
  const { link } = await drive(panelWith([plotOf('a', '#7048E8')]));
  link.push('a 1\n');
  expect(await workFor(link, '')).toEqual({ ...NO_WORK, moving: 1, drawing: 1 });
  await pass(1500);
  expect(await workFor(link, '')).toEqual(NO_WORK);
  expect(screen.getByText('Waiting for a')).toBeOnTheScreen();
});

test('in the Editor, a plot holds what was recorded, or else names its ids', async () => {
  const { link } = await drive(panelWith([plotOf('a', '#7048E8'), plotOf('z', '#009E73')]));
  await workFor(link, 'a 1\na 2\n');
  await tap('Edit');
  await layOut();
  await pass(500);
  expect(await workFor(link, 'a 357\nz 1\n')).toEqual(NO_WORK);
  const strokes = screen.UNSAFE_getAllByType(Path).map(({ props }) => props.stroke);
  expect(strokes).toContain('#7048E8');
  expect(screen.getAllByText(/^Plots|^Waiting/)).toEqual([screen.getByText('Plots z')]);
});

test('a paused plot does nothing with what arrives', async () => {
  const { link } = await drive(panelWith([plotOf('a', '#7048E8')]));
  await workFor(link, 'a 1\na 2\n');
  await tap('Pause');
  expect(await workFor(link, 'a 357\n')).toEqual(NO_WORK);
  await tap('Resume');
  expect(screen.getByText('35.7')).toBeOnTheScreen();
});

test('plots under another screen do nothing', async () => {
  const { link } = await drive(panelWith([plotOf('a', '#7048E8'), plotOf('a', '#2F9E44')]));
  await tap('Full screen');
  await layOut();
  const fullScreenAlone = { ...NO_WORK, strokes: ['#2F9E44'], moving: 1, drawing: 1 };
  expect(await workFor(link, 'a 5\n')).toEqual(fullScreenAlone);
});
