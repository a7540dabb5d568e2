import { act, fireEvent, screen, within } from '@testing-library/react-native';
import * as reanimated from 'react-native-reanimated';
import * as worklets from 'react-native-worklets';

import { drive, layOut, pass } from '../support/app';
import { everyItem, itemLike, panelWith } from '../support/everyItem';
import { tap, touch, touchItem } from '../support/touches';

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

describe('with sound worklets, no bare text and no warning, the app renders', () => {
  let errors;
  beforeEach(() => {
    errors = jest.spyOn(console, 'error').mockClear();
  });
  afterEach(() => expect(errors).not.toHaveBeenCalled());

  async function check(landmark) {
    await layOut();
    await pass(500);
    expect(screen.getAllByText(landmark)).not.toEqual([]);
    expect(bareText(screen.toJSON())).toEqual([]);
    expect(uiThreadFunctions().flatMap((entry) => faultsOf(entry, entry.name))).toEqual([]);
  }

  async function leave(button) {
    await tap(button);
    await pass(500);
  }

  async function visit(button, landmark, exit) {
    await tap(button);
    await check(landmark);
    await leave(exit);
  }

  async function openProperties({ type, x, y }) {
    const [item] = screen.getAllByTestId(`item-${type}`);
    await (await touch(item, { x: x + 24, y: y + 24 })).lift();
    await pass(500);
    if (screen.queryByRole('button', { name: 'More options', expanded: false }))
      await tap('More options');
  }

  it('Run, and what opens from it', async () => {
    const { link } = await drive(everyItem);
    act(() => link.push('a 253\nb 1\nt 31\nbat 900\nd nan\nGas: 80 ppm\ngarbage\nChoose>'));
    await check('25.3');
    expect(uiThreadFunctions().length).toBeGreaterThan(10);
    await tap('Link status');
    await check('Bytes in');
    await tap('Find readings');
    await pass(500);
    await check('Gas');
    await leave('Close');
    await visit(/full screen/i, /mean/, 'Back');
    const slider = within(screen.getByTestId('item-slider')).getByTestId('touch-area');
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
    await check('Make this the start value');
  });

  it('the Editor, its sheets and every form', async () => {
    const { link } = await drive({ ...everyItem, linePatterns: ['Temp: {t} C', 'Gas={gas}'] });
    act(() => link.push('Temp: 31 C\n'));
    await tap('Edit');
    await check('Drive');
    await visit('Add', 'Add an item', 'Close');
    await visit('All items', /front to back/, 'Close');
    await visit('Connection settings', 't = 31', 'Close');
    for (const item of everyItem.items) {
      await openProperties(item);
      await tap('Text colour');
      await tap('Colour wheel');
      await check('Hex');
      await leave('Close');
    }
    await visit('Arduino sketch', 'Board and wiring', 'Back');
  });

  it.each(['switch', 'stop'])('a button in %s mode, and its form', async (mode) => {
    const button = itemLike('button', { label: 'Pump', props: { mode } });
    await drive(panelWith([button]));
    await (await touchItem('button')).lift();
    await check('Pump');
    await tap('Edit');
    await check('Pump');
    await openProperties(button);
    await check('More options');
  });
});
