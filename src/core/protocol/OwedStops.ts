import type { Item } from '../panel/itemSchema';
import type { LinkSettings, Panel } from '../panel/schema';
import { channelOf } from './channels';
import { buttonStop, commandsOf, frameCommands } from './framing';

/** What stops whatever the item has started, or nothing. */
function stopOf(item: Item, settings: LinkSettings): string {
  if (item.type === 'button') return buttonStop(item.props, settings);
  if (item.type !== 'slider' && item.type !== 'joystick' && item.type !== 'tilt') return '';
  const { ids, rest } = channelOf(item);
  return rest ? frameCommands(commandsOf(ids, rest), settings) : '';
}

/** For each device, the stops of every control used since a link to it last closed cleanly. */
export class OwedStops {
  private readonly byAddress = new Map<string, string[]>();
  private byItem = new Map<string, string>();

  to(address: string): string[] {
    return this.byAddress.get(address) ?? [];
  }

  add(address: string, stop: string): void {
    this.set(address, [...this.to(address), stop]);
  }

  clear(address: string): void {
    this.byAddress.delete(address);
  }

  /** Follows an edit, since the midpoint of a control's old range may be full speed in its new one. */
  revise(panel: Panel): void {
    const before = this.byItem;
    const after = panel.items.map((item) => [item.id, stopOf(item, panel)] as const);
    const revised = (stop: string) => {
      const heirs = after.filter(([id]) => before.get(id) === stop);
      return heirs.length > 0 ? heirs.map(([, heir]) => heir) : stop;
    };
    this.byAddress.forEach((stops, address) => this.set(address, stops.flatMap(revised)));
    this.byItem = new Map(after);
  }

  private set(address: string, stops: string[]): void {
    this.byAddress.set(address, [...new Set(stops)].filter(Boolean));
  }
}
