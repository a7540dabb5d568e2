import { act, screen } from '@testing-library/react-native';

import * as page from '../../components/common/Page';
import { drive, pass } from '../support/app';
import { itemLike, panelWith } from '../support/everyItem';
import { gestureOver, tap, touchItem } from '../support/touches';

async function drag(type) {
  const finger = await touchItem(type);
  await finger.moveTo(60, 0);
  await pass(10);
  // This value is still waiting for the throttle when the control is let go.
  await finger.moveTo(400, 0);
  return finger;
}

async function holdPastARepeat() {
  const finger = await touchItem('button');
  await pass(150);
  return finger;
}

async function lean({ tilt, display }) {
  await tap('Turn tilt on');
  tilt.set({ roll: 40 });
  await pass(175);
  // Tilt has no finger. Its toggle lifts it, and the display turning cancels it.
  return { lift: () => tap('Turn tilt off'), cancel: () => act(async () => display.turn(90)) };
}

const CONTROLS = [
  ['a button', itemLike('button'), () => touchItem('button'), 'S\n'],
  ['a repeating button', itemLike('button', { props: { repeatMs: 100 } }), holdPastARepeat, 'S\n'],
  [
    'a returning slider',
    itemLike('slider', { props: { autoReturn: true, value: 20 } }),
    () => drag('slider'),
    'sp 20\n',
  ],
  ['a joystick', itemLike('joystick'), () => drag('joystick'), 'jx 0\njy 0\n'],
  ['tilt', itemLike('tilt'), lean, 'tx 50\nty 50\n'],
];

const WAYS = {
  lifting: ({ finger }) => finger.lift(),
  cancelling: ({ finger }) => finger.cancel(),
  'the app leaving the front': ({ lifecycle }) => act(async () => lifecycle.set(false)),
  Back: () => tap('Back'),
  'the system’s Back': () => {
    const [run] = screen.UNSAFE_root.findAll(({ props }) => props.route?.name === 'Run');
    return act(async () => run.props.navigation.goBack());
  },
  Edit: () => tap('Edit'),
  Disconnect: () => tap('Disconnect'),
  'opening the traffic sheet': () => tap('Link status'),
  'opening a plot': () => tap(/full screen/i),
};

describe.each(CONTROLS)('with timers frozen, %s', (_name, item, engage, stop) => {
  it.each(Object.entries(WAYS))('is stopped by %s', async (_way, letGo) => {
    const app = await drive(panelWith([item, itemLike('plot')]));
    const finger = await engage(app);
    const driven = app.wire();
    expect(driven.at(-1)).toEqual(expect.not.stringMatching(`^${stop}$`));
    expect(driven).not.toEqual([]);

    const frozenAt = performance.now();
    await letGo({ ...app, finger });
    expect(performance.now()).toBe(frozenAt);
    expect(app.wire()).toEqual([...driven, stop]);

    await finger.moveTo?.(30, 30);
    await pass(2000);
    expect(app.wire().slice(driven.length).join('').replaceAll(stop, '').trim()).toBe('');
  });
});

it('ignores a press that arrives from the UI thread after Run has gone', async () => {
  const { wire } = await drive(panelWith([itemLike('button')]));
  const { handlers } = gestureOver(screen.getByTestId('touch-area'));
  await tap('Edit');
  await act(async () => handlers.onBegin({ x: 0, y: 0 }));
  await pass(1000);
  expect(wire()).toEqual([]);
});

it.each([
  ['the Editor', 'Edit'],
  ['a plot', /full screen/i],
])('hands every stop to a slow link before %s renders', async (_screen, name) => {
  const { link, wire } = await drive(
    panelWith(['button', 'joystick', 'plot'].map((type) => itemLike(type))),
  );
  await touchItem('button');
  await drag('joystick');
  await pass(100);
  const write = link.write.bind(link);
  link.write = (bytes) => write(bytes).then(() => new Promise((done) => setTimeout(done, 5)));
  const { Page } = page;
  const writtenAtRender = [];
  const render = jest.spyOn(page, 'Page').mockImplementation((props) => {
    writtenAtRender.push(wire().slice(-2));
    return Page(props);
  });
  await tap(name);
  await pass(100);
  render.mockRestore();
  expect(writtenAtRender[0]).toEqual(['S\n', 'jx 0\njy 0\n']);
});

it('sends the stop inside the tap on Back, before the list renders', async () => {
  const { wire } = await drive(panelWith([itemLike('button')]));
  await touchItem('button');
  const { handlers } = gestureOver(screen.getByRole('button', { name: 'Back' }));
  await act(async () => {
    handlers.onEnd({}, true);
    expect(wire()).toEqual(['F\n', 'S\n']);
  });
});
