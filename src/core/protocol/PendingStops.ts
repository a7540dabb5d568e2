import type { Item, PropsOf } from '../panel/itemSchema';
import type { LinkSettings, Panel } from '../panel/schema';
import { type Channel, channelOf } from './channels';
import { commandsOf, frameButton, frameCommands } from './framing';

export interface Stop {
  /** What it stops: an id that was driven, or a message that was pressed. */
  cause: string;
  text: string;
}

/** Only a button with both messages starts something that its release stops. */
export const buttonStops = (
  { pressMsg, releaseMsg }: PropsOf<'button'>,
  settings: LinkSettings,
): Stop[] =>
  pressMsg && releaseMsg
    ? [{ cause: `press ${pressMsg}`, text: frameButton(releaseMsg, settings) }]
    : [];

export const channelStops = ({ ids, start }: Channel, settings: LinkSettings): Stop[] =>
  commandsOf(ids, start).map((rest) => ({ cause: rest.id, text: frameCommands([rest], settings) }));

function stopsOf(item: Item, panel: Panel): Stop[] {
  if (item.type === 'button') return buttonStops(item.props, panel);
  const rests =
    item.type === 'joystick' ||
    item.type === 'tilt' ||
    (item.type === 'slider' && item.props.autoReturn);
  return rests ? channelStops(channelOf(item), panel) : [];
}

/** The stops of one control that was used. */
interface PendingStop {
  address: string;
  panelId: string;
  stops: Stop[];
}

/**
 * Words a debt as `panel` would now, since the midpoint of an old range may be full speed in a new
 * one. What it has no word for goes as it was, unless it is another interface's: the firmware may
 * be another too.
 */
function wordingOf(panel: Panel): (debt: PendingStop) => string {
  const known = panel.items.flatMap((item) => stopsOf(item, panel));
  const replacement = (stop: Stop) =>
    known.find(({ text }) => text === stop.text) ?? known.find(({ cause }) => cause === stop.cause);
  return ({ panelId, stops }) =>
    stops
      .map((stop) => replacement(stop)?.text ?? (panelId === panel.id ? stop.text : ''))
      .join('');
}

/** For each device, the stops of every control used since a link to it last closed cleanly. */
export class PendingStops {
  private readonly debts = new Map<string, PendingStop>();

  add(debt: PendingStop): void {
    this.debts.set(JSON.stringify(debt), debt);
  }

  to(address: string, panel: Panel): string[] {
    const owed = [...this.debts.values()].filter((debt) => debt.address === address);
    return [...new Set(owed.map(wordingOf(panel)))].filter(Boolean);
  }

  /** Forgets those that `to` gives. */
  settle(address: string, panel: Panel): void {
    const word = wordingOf(panel);
    this.debts.forEach(
      (debt, key) => debt.address === address && word(debt) && this.debts.delete(key),
    );
  }
}
