import { act, screen } from '@testing-library/react-native';
import * as reanimated from 'react-native-reanimated';
import * as worklets from 'react-native-worklets';

import { drive, layOut, pass } from '../support/app';
import { everyItem } from '../support/everyItem';
import { tap, touch } from '../support/touches';

const libraryFunctions = new Set([reanimated.withTiming, worklets.scheduleOnRN]);

/** What would throw when `value` is copied to the UI thread, or used there. A browser has no such thread. */
function faultsOf(value, name, code = '') {
  if (libraryFunctions.has(value) || reanimated.isSharedValue(value)) return [];
  if (worklets.isWorkletFunction(value)) {
    if (value.__initData.location.includes('node_modules')) return [];
    return Object.entries(value.__closure).flatMap(([key, captured]) =>
      faultsOf(captured, key, value.__initData.code),
    );
  }
  if (typeof value === 'function') {
    const called = code === '' || new RegExp(`\\b${name}(\\?\\.)?\\(`).test(code);
    return called ? [`calls ${name}, which is not a worklet`] : [];
  }
  if (typeof value !== 'object' || value === null) return [];
  if (!['Object', 'Array'].includes(value.constructor.name))
    return [`captures the instance ${name}`];
  return Object.entries(value).flatMap(([key, field]) => faultsOf(field, key, code));
}

/** The gesture callbacks and animated styles that a phone would run on its UI thread. */
function uiThreadFunctions() {
  return screen.UNSAFE_root.findAll(() => true).flatMap(({ props }) => [
    ...(props.gesture?.toGestureArray() ?? [])
      .filter(({ config }) => !config.runOnJS)
      .flatMap(({ handlers }) =>
        Object.values(handlers).filter((entry) => entry instanceof Function),
      ),
    ...[props.style].flat(Infinity).flatMap((style) => style?.initial?.updater ?? []),
  ]);
}

/** A phone refuses a string outside Text, and a browser shows it. */
function bareText(nodes, insideText = false) {
  return [nodes ?? []].flat().flatMap((node) => {
    if (typeof node === 'string') return insideText ? [] : [node];
    return bareText(node.children, node.type === 'Text');
  });
}

it('knows a faulty worklet when it sees one', () => {
  const ordinary = () => 1;
  const instance = new Map();
  const faulty = () => {
    'worklet';
    return ordinary() + instance.size;
  };
  expect(faultsOf(faulty, 'faulty')).toHaveLength(2);
});

it('renders every screen and form with sound worklets, no bare text and no warning', async () => {
  const errors = jest.spyOn(console, 'error');
  const check = async (landmark) => {
    await layOut();
    await pass(500);
    expect(screen.getAllByText(landmark)).not.toEqual([]);
    expect(bareText(screen.toJSON())).toEqual([]);
    expect(uiThreadFunctions().flatMap((entry) => faultsOf(entry, entry.name))).toEqual([]);
  };
  const visit = async (button, landmark, exit) => {
    await tap(button);
    await check(landmark);
    await tap(exit);
    await pass(500);
  };

  const { link } = await drive(everyItem);
  act(() => link.push('a 253\nb 1\nt 31\nbat 900\nd nan\nx 1\ngarbage\n'));
  await check('25.3');
  expect(uiThreadFunctions().length).toBeGreaterThan(10);
  await visit('Link status', 'Bytes in', 'Close');
  await tap('Link status');
  await pass(500);
  await visit('Find readings', 'Confirm', 'Close');
  await visit(/full screen/i, /mean/, 'Back');
  await tap('Edit');
  await check('Drive');
  await visit('Add', 'Add an item', 'Close');
  await visit('All items', /front to back/, 'Close');
  await visit('Connection settings', 'Terminator', 'Close');
  for (const { type, x, y } of everyItem.items) {
    await (await touch(screen.getByTestId(`item-${type}`), { x: x + 24, y: y + 24 })).lift();
    await pass(500);
    await tap('Text colour');
    await tap('Colour wheel');
    await check('Hex');
    await tap('Close');
    await pass(500);
  }
  expect(errors).not.toHaveBeenCalled();
});
