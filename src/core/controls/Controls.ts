import { Emitter } from '../Emitter';
import type { Panel } from '../panel/schema';
import type { Command, Values, WireLine } from '../protocol/commands';
import type { LinkWriter } from '../protocol/LinkWriter';
import type { PendingStops } from '../protocol/PendingStops';
import type { ReceivedLine } from '../protocol/Receiver';
import type { SentValues } from '../storage/SentValues';
import type { Timers } from '../Timers';
import {
  canResend,
  type Control,
  isSwitch,
  startValuesOf,
  staysPut,
  SWITCH_OFF,
  SWITCH_ON,
} from './Control';
import { ControlStates } from './ControlStates';
import { ControlValues } from './ControlValues';
import { DeviceReports } from './DeviceReports';
import { Driver } from './Driver';
import { markEdits } from './markEdits';
import type { PanelProtocol, SendingPanel } from './PanelProtocol';
import { reportedValues, takesReport } from './reportedValues';
import { NO_PANEL, Sender } from './Sender';
import { eachIdOnce, switchesInOrder } from './sendingAgain';
import { type ShownValues, shownValuesOf } from './shownValues';

/** The open interface's controls, by item id. Views call these methods and subscribe to `states`. */
export class Controls {
  readonly states = new ControlStates();
  /** A control was used with no link. */
  readonly usedOffline = new Emitter();
  /** The system has taken a touch away from a control. */
  readonly cancelled = new Emitter();

  private readonly values: ControlValues;
  private readonly sender: Sender;
  private readonly driver: Driver;
  private readonly reports: DeviceReports;

  constructor(
    private readonly host: { readonly writer: LinkWriter | null; readonly inFront: boolean },
    stops: PendingStops,
    sent: SentValues,
    timers: Timers,
  ) {
    this.values = new ControlValues(sent, (id) => this.protocol.storageKeyOf(id));
    this.sender = new Sender(host, this.values, stops);
    this.driver = new Driver(this.sender, this.values, timers);
    this.reports = new DeviceReports(
      {
        isBusy: (id) =>
          this.driver.touches.driving(new Set([id])).length > 0 || this.sender.isWaiting(id),
        apply: (values) => this.applyReports(values),
      },
      timers,
    );
    this.values.changed.subscribe((id) => this.protocol.controlsOn(id).forEach(this.publish));
    this.driver.touchChanged.subscribe(this.publish);
  }

  get protocol(): PanelProtocol {
    return this.sender.protocol;
  }

  /** A finger is down. One can be reported after Run has gone, and no release would follow it. */
  begin(itemId: string): void {
    if (!this.host.inFront || this.driver.touches.get(itemId)) return;
    const control = this.use(itemId);
    if (!control) return;
    const flipped = this.shown(control).values[0] === SWITCH_ON ? SWITCH_OFF : SWITCH_ON;
    this.driver.begin({ control, values: isSwitch(control) ? [flipped] : null });
  }

  /** Another finger has come down on a held button. One with no release, such as Stop, acts again. */
  pressAgain(itemId: string): void {
    const control = this.protocol.controls.get(itemId);
    if (control?.kind !== 'messages' || isSwitch(control) || control.release.length > 0) return;
    this.end(itemId);
    this.begin(itemId);
  }

  /** A touch's first values go even if they are on show already, since the device may hold others. */
  move(itemId: string, values: string[]): void {
    const touch = this.driver.touches.get(itemId);
    if (touch?.control.kind !== 'values') return;
    const unchanged = touch.control.sampleMs === null && touch.values?.join() === values.join();
    if (!unchanged) this.driver.move(touch, touch.control, values);
  }

  /** The finger has lifted. */
  end(itemId: string): void {
    const touch = this.driver.touches.get(itemId);
    if (touch) this.driver.end(touch);
  }

  /** Ends one control's touch, or every touch. The stops are on their way when it returns. */
  letGo(itemId?: string): void {
    const { all } = this.driver.touches;
    this.driver.letGo(all.filter(({ control }) => !itemId || control.itemId === itemId));
  }

  cancel(): void {
    this.letGo();
    this.cancelled.emit();
  }

  /** Sends exact values, with no touch. */
  set(itemId: string, values: string[]): void {
    const control = this.use(itemId);
    if (control) this.driver.set(control, values);
  }

  /** Sends a line that the user typed. False if there is no link. */
  sendText(text: string): boolean {
    if (this.sender.online) this.driver.sendLines(this.protocol.typedLines(text));
    return this.sender.online;
  }

  /** Sends what each of these controls shows. An id that several of them share is sent once. */
  sendShownValues(itemIds: string[]): void {
    this.sendAgain(itemIds, (control) => this.shown(control));
  }

  sendStartValues(itemIds: string[]): void {
    this.sendAgain(itemIds, (control) => ({ values: startValuesOf(control), otherLines: [] }));
  }

  /** The lines that set each slider that stays put to the value that it shows. */
  sliderLines(): WireLine[] {
    return this.protocol.valueControls
      .filter((control) => staysPut(control) && control.ids.length === 1 && !control.problem)
      .flatMap((control) => this.sender.valueLines(control, control.ids));
  }

  /** Takes on the interface that is open: at first, and after each edit. */
  configure(panel: SendingPanel & Pick<Panel, 'lastDeviceAddress'>): void {
    const before = this.protocol;
    if (panel.items !== before.panel.items) this.letGo();
    if (panel.id !== before.panel.id) this.values.reset(panel.lastDeviceAddress);
    this.sender.configure(panel);
    markEdits(this.values, before, this.protocol);
    for (const itemId of before.controls.keys()) {
      if (!this.protocol.controls.has(itemId)) this.states.publish(itemId);
    }
    this.publishAll();
  }

  close(): void {
    this.configure({ ...NO_PANEL, lastDeviceAddress: null });
  }

  /** What was done with no link is forgotten, and the controls show what this device was last sent. */
  linkOpened(address: string): void {
    this.values.reset(address);
    this.sender.resendStops();
    this.publishAll();
  }

  linkEnded(): void {
    this.letGo();
    this.reports.clear();
    this.publishAll();
  }

  written({ sets }: Command): void {
    this.reports.written(sets);
  }

  received(line: ReceivedLine): void {
    this.reports.add(reportedValues(line, this.protocol));
  }

  publishAll(): void {
    this.protocol.controls.forEach(this.publish);
  }

  private readonly publish = (control: Control): void => {
    const touch = this.driver.touches.get(control.itemId);
    const { values, unconfirmed, otherLines } = this.shown(control);
    this.states.publish(control.itemId, {
      values: (control.kind === 'values' && touch?.values) || values,
      unconfirmed: unconfirmed && this.sender.online && !control.problem,
      otherLines,
      touched: touch !== undefined,
      problem: control.problem,
    });
  };

  private applyReports(reported: Values): void {
    const taken = new Map(
      [...reported].filter(([id, value]) =>
        this.protocol
          .controlsOn(id)
          .some((control) => takesReport(control, this.shown(control).values, id, value)),
      ),
    );
    this.values.setReported(taken);
  }

  private shown(control: Control) {
    return shownValuesOf(control, this.values.get);
  }

  /** The item's control, if it can send. Using it with no link is reported. */
  private use(itemId: string): Control | undefined {
    const control = this.protocol.controls.get(itemId);
    if (!control || control.problem) return undefined;
    if (!this.sender.online) this.usedOffline.emit();
    return control;
  }

  /** A control whose id is under a finger is left to that finger. */
  private sendAgain(
    itemIds: string[],
    wanted: (control: Control) => Omit<ShownValues, 'unconfirmed'>,
  ): void {
    const chosen = (control: Control) =>
      itemIds.includes(control.itemId) &&
      canResend(control) &&
      this.driver.touches.driving(new Set(control.ids)).length === 0;
    const settingsOf = <Kind extends Control>(controls: Kind[]) =>
      controls.filter(chosen).map((control) => ({ control, ...wanted(control) }));
    const values = eachIdOnce(settingsOf(this.protocol.valueControls));
    const switches = settingsOf(this.protocol.switches);
    // All values become current first, since one control's format may carry another's.
    values.forEach(({ own }) => this.values.set(own));
    values.forEach(({ control, own }) => this.driver.sendValues(control, own));
    const plain = switches.filter(({ otherLines }) => otherLines.length === 0);
    for (const setting of switchesInOrder(plain, this.values.rankOf)) {
      this.driver.set(setting.control, setting.values);
    }
    for (const { control, otherLines } of switches) {
      if (this.shown(control).unconfirmed) this.sendText(otherLines.join('\n'));
    }
  }
}
