import { expect, type Locator, type Page } from '@playwright/test';

import { MID_LINE_MS } from '../../src/core/protocol/LineFramer';

declare global {
  var standIns: any;
}

type Stored = { id: string; name: string };

/** The dev entry in a page: the steps that a user takes, and the far end of the link. */
export class App {
  constructor(readonly page: Page) {}

  /** Screens under the top one stay in the page, hidden. */
  testId(id: string) {
    return this.page.getByTestId(id).filter({ visible: true });
  }

  text(text: string) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  button(name: string, within: Page | Locator = this.page) {
    return within.getByRole('button', { name, exact: true });
  }

  field(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  item(type: string) {
    return this.testId(`item-${type}`);
  }

  /** The sheet or dialog on top. */
  get dialog() {
    return this.page.getByRole('dialog').last();
  }

  get state() {
    return this.testId('connection-state');
  }

  /** Taps a button in the sheet or dialog on top, and waits for all of them to go. */
  async closeWith(name: string) {
    await this.button(name, this.dialog).tap();
    await this.overlaysGone();
  }

  overlaysGone() {
    return expect(this.page.locator('[aria-modal]')).toHaveCount(0);
  }

  /** Starts the app with these interfaces already stored. */
  async start(...panels: Stored[]) {
    await this.page.goto('/?alone');
    if (panels.length === 0) return;
    await this.page.evaluate((records) => {
      for (const record of records) {
        localStorage.setItem(`interface:${record.id}`, JSON.stringify(record));
      }
    }, panels);
    await this.page.reload();
  }

  /** Every interface as it is stored now. */
  stored() {
    return this.page.evaluate(() =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith('interface:'))
        .map(([, text]) => JSON.parse(text)),
    );
  }

  async pickFile(contents: string, name = 'picked.rrui.json') {
    const chooser = this.page.waitForEvent('filechooser');
    await this.button('Import').tap();
    const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) };
    await (await chooser).setFiles(file);
  }

  async choose(menu: string, entry: string) {
    await this.button(menu).tap();
    await this.page.getByRole('menuitem', { name: entry }).tap();
  }

  async addExample(name: string) {
    await this.choose('More', 'Add an example');
    await this.dialog.getByText(name, { exact: true }).tap();
    await this.closeWith('Confirm');
  }

  async create(name: string) {
    await this.button('New').tap();
    await this.field('Name').fill(name);
    await this.closeWith('Create');
  }

  /** In the Editor, adds an item by its title in the Add menu. */
  async add(title: string) {
    await this.button('Add').tap();
    await this.dialog.getByText(title, { exact: true }).tap();
    await this.overlaysGone();
  }

  async open(name: string) {
    await this.text(name).tap();
    await expect(this.state).toBeVisible();
  }

  async pickDevice(device = 'Loopback') {
    await this.button('Connect').tap();
    await this.text(device).tap();
  }

  /** Also waits out the start of the link, in which the app may skip a line as incomplete. */
  async connect(device = 'Loopback') {
    await this.pickDevice(device);
    await expect(this.state).toHaveText(/^Connected/);
    await this.page.waitForTimeout(MID_LINE_MS + 10);
  }

  /** From a fresh start to Run, connected. */
  async drive(panel: Stored, device = 'Loopback') {
    await this.start(panel);
    await this.open(panel.name);
    await this.connect(device);
  }

  /** From a fresh start to the Editor. */
  async edit(panel: Stored) {
    await this.start(panel);
    await this.open(panel.name);
    await this.button('Edit').tap();
    await expect(this.button('Undo')).toBeVisible();
  }

  /** Sets fields of a stand-in, as in `set('link', { connectMode: 'refuse' })`. */
  set(standIn: string, fields: object) {
    return this.page.evaluate(
      ([name, values]) => void Object.assign(globalThis.standIns[name], values),
      [standIn, fields] as const,
    );
  }

  get(standIn: string, field: string) {
    return this.page.evaluate(([name, key]) => globalThis.standIns[name][key], [
      standIn,
      field,
    ] as const);
  }

  tilt(pose: object) {
    return this.page.evaluate((angles) => globalThis.standIns.tilt.set(angles), pose);
  }

  push(text: string) {
    return this.page.evaluate((chunk) => globalThis.standIns.link.push(chunk), text);
  }

  drop() {
    return this.page.evaluate(() => globalThis.standIns.link.drop());
  }

  /** What has reached the module, write by write. It can be handed to `expect.poll`. */
  readonly writes = () =>
    this.page.evaluate(() =>
      globalThis.standIns.link.writes.map(({ text }: { text: string }) => text),
    );

  readonly lastWrite = async () => (await this.writes()).at(-1);
}
