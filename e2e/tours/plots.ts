import { record } from '../support/recording';
import { itemLike, panelWith, pointIn } from '../support/test';

const COLOURS = ['#D9480F', '#1C7ED6', '#009E73', '#F783AC'];

const plot = (label, [x, y, w, h], listenIds, props = {}) =>
  itemLike('plot', {
    ...{ label, x, y, w, h },
    props: { listenIds, lineColors: COLOURS.slice(0, listenIds.length), labelExpr: '', ...props },
  });

const balance = plot('Balance', [8, 8, 344, 200], ['rpm', 'angle'], {
  labelExpr: '{v} rpm',
  otherLabelExprs: ['{v}/100°'],
  lineNames: ['Wheel', 'Lean'],
  lineAxes: ['left', 'right'],
});
const TEMPERATURES = [1, 2, 3, 4].map((serial) => `temperature${serial}`);

const telemetry = (t) =>
  `rpm ${Math.round(3600 + 900 * Math.sin(t / 3) * Math.cos(t / 140))}\n` +
  `angle ${Math.round(200 * Math.sin(t * 2.2) * Math.exp(-(t % 13) / 4))}\n` +
  `back ${-1517.25 + Math.round(90 * Math.sin(t / 2))}\n` +
  (t % 30 < 12 ? `d ${Math.round(40 + 9 * Math.sin(t))}\nt 10\nbat 770\n` : '') +
  [1, 2, 3, 4]
    .map((n) => `temperature${n} ${(19 + n * 2 + Math.sin(t / (n + 2))).toFixed(1)}\n`)
    .join('');

export async function plotCards({ app, page }, look) {
  await app.drive(
    panelWith([
      balance,
      plot('Rooms', [8, 216, 280, 160], TEMPERATURES),
      itemLike('led', { x: 296, y: 216, w: 56, h: 76 }),
      itemLike('label', { x: 296, y: 300, w: 56, h: 76 }),
      plot('Speed', [8, 384, 96, 64], ['back'], { labelExpr: '{v} rpm' }),
      plot('Range', [8, 456, 96, 64], ['d'], { labelExpr: '{v} cm' }),
      plot('Lean', [112, 384, 240, 136], ['angle', 'rpm'], { yMin: -100, yMax: 250 }),
      itemLike('level', { x: 8, y: 528, w: 168, h: 48 }),
      itemLike('level', {
        ...{ x: 8, y: 584, w: 104, h: 48, label: 'Speed' },
        props: { listenId: 'back', min: -2000, max: 0, labelExpr: '{v} rpm' },
      }),
      plot('Soil', [184, 528, 168, 104], ['rpm'], { labelExpr: '(5000-{v})/50 %' }),
    ]),
  );
  await look('waiting');
  await record(page, 50, 20, telemetry);
  await look('live');
}

export async function plotFullScreen({ app, page, fingers }, look) {
  const gain = itemLike('slider', {
    x: 8,
    y: 400,
    w: 344,
    props: { sendId: 'kp', min: 0, max: 50, step: 0.1 },
  });
  await app.drive(panelWith([balance, plot('Rooms', [8, 216, 344, 160], TEMPERATURES), gain]));
  await record(page, 2400, 10, telemetry);
  for (const [dx, seconds] of [
    [60, 9],
    [40, 1],
    [30, 1],
    [-20, 12],
  ]) {
    await fingers.drag(app.item('slider'), dx, 0);
    await record(page, seconds, 20, telemetry);
  }
  await app.button('Full screen').first().tap();
  await look('live');
  await app.button('Pause').tap();
  await fingers.tap(await pointIn(page.getByRole('slider', { name: 'Cursor' }), 0.4));
  await look('cursor');
  for (let step = 0; step < 7; step += 1) await app.button('Zoom out').tap();
  await look('whole');
  await fingers.tap(await pointIn(page.getByRole('slider', { name: 'Cursor' }), 0.3));
  for (let step = 0; step < 9; step += 1) await app.button('Zoom in').tap();
  await look('far-back');
  await app.button('Back').tap();
  await record(page, 30, 20, telemetry);
  await app.button('Full screen').last().tap();
  await look('four-lines');
}

export async function plotForm({ app, fingers }, look) {
  await app.edit(panelWith([balance]));
  await fingers.tap(app.item('plot'));
  await app.field('Readout').fill('Tank 2 - {v} L');
  await app.button('Tank 2: {v} L').scrollIntoViewIfNeeded();
  await look('meanings');
  await app.field('Right max').scrollIntoViewIfNeeded();
  await look('more-options');
}

export async function plotExtremes({ app, page, fingers }, look) {
  const ids = ['p', 'lat', 'echo', 'flag'];
  const props = {
    lineNames: ['Air pressure at the top of the mast', '緯度', 'Частота вращения вала', ''],
    lineColors: ['#1B2326', '#FFD43B', '#7048E8', '#FFFFFF'],
    labelExpr: 'Pressure now {v} pascals',
    otherLabelExprs: ['{v}°', '60000/{v} об/мин', ''],
    lineAxes: ['left', 'right', 'left', 'right'],
    rightMax: 50,
  };
  await app.drive(
    panelWith([
      plot('A very long title for one small plot', [8, 8, 344, 280], ids, props),
      plot('', [8, 296, 200, 160], ids, props),
      plot('Tall', [216, 296, 136, 336], ids, props),
      plot('Low', [8, 464, 200, 72], ids, props),
      plot('Tiny', [8, 544, 96, 64], ids, props),
    ]),
  );
  await record(
    page,
    600,
    20,
    (t) =>
      `p ${Math.round(101325 + 9000 * Math.sin(t / 3))}\n` +
      `echo ${Math.sin(t * 91) > 0.9 ? 'nan' : (2 + Math.sin(t)).toFixed(2)}\n` +
      `flag ${t % 9 < 4 ? 4294967295 : 0}\n` +
      (t % 7 < 0.05 ? 'lat 48.858372\n' : ''),
  );
  await look('cards');
  await app.button('Full screen').first().tap();
  await fingers.tap(await pointIn(page.getByRole('slider', { name: 'Cursor' }), 0.6));
  await look('live-cursor');
  await app.button('Remove cursor').tap();
  await app.set('link', { connectMode: 'hang' });
  await app.drop();
  for (let step = 0; step < 4; step += 1) await app.button('Zoom out').tap();
  await look('stale');
}
