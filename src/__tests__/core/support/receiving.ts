import { confirmReadings } from '../../../core/findReadings/confirmReadings';
import { findReadings } from '../../../core/findReadings/findReadings';
import { panelSchema } from '../../../core/panel/schema';
import { Receiver } from '../../../core/protocol/Receiver';
import { Traffic } from '../../../core/protocol/Traffic';
import { toBytes } from '../../../core/protocol/utf8';
import everyItem from '../../cases/every-item.rrui.json';

const samplePanel = panelSchema.parse(everyItem);

export function sampleItem(type, props = {}, rect = {}) {
  const sample = samplePanel.items.find((item) => item.type === type);
  return { ...sample, ...rect, props: { ...sample.props, ...props } };
}

export const ledFor = (listenId) =>
  sampleItem('led', { listenId }, { id: `led-${listenId}`, x: 8, y: 8, w: 48, h: 48 });

/** A Receiver whose link opened at time 0, and all the readings that it has given. */
export class Listener {
  traffic = new Traffic();
  taken = [];
  now = 1000;

  constructor(settings = {}) {
    const addChunk = (lines) =>
      this.taken.push(...lines.flat().map(({ id, value }) => [id, value]));
    this.receiver = new Receiver({ addChunk }, this.traffic);
    this.configure({ ...samplePanel, canvasWidth: 400, canvasHeight: 800, items: [], ...settings });
    this.receiver.linkOpened(0);
  }

  configure(panel) {
    this.panel = panel;
    this.receiver.configure(panel);
  }

  pushBytes(...chunks) {
    chunks.forEach((chunk) => this.receiver.push(chunk, this.now));
    return this;
  }

  push(text) {
    return this.pushBytes(toBytes(text));
  }

  /** What Find readings lists a few seconds later. */
  find() {
    return findReadings(this.receiver, this.now + 3000);
  }

  /** Confirms the readings that recur, or those that `choose` gives. */
  confirm(choose = (readings) => readings.filter(({ recurs }) => recurs)) {
    const findings = this.find();
    let serial = this.panel.items.length;
    const { panel, counts } = confirmReadings(this.panel, findings, choose(findings.readings), {
      newPlot: () => sampleItem('plot', { windowSec: 30 }, { id: `plot-${serial++}` }),
      colours: ['#000001', '#000002', '#000003', '#000004'],
    });
    this.configure(panelSchema.parse(JSON.parse(JSON.stringify(panel))));
    this.taken = [];
    return counts;
  }
}
