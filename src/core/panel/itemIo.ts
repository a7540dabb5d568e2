import { decimalsOf, plainDecimal, type Range, valueAt } from '../numbers';
import {
  axisDecimals,
  axisValue,
  deflectedValue,
  steppedValue,
  wireValue,
} from '../protocol/values';
import type { Item, ItemType, PropsOf } from './itemSchema';
import { linesOf } from './plotLines';

/** One number that a control sends. Values are text, exactly as they are written to the link. */
export interface ValueField extends Range {
  id: string;
  /** Its name in a message format. */
  placeholder: 'v' | 'x' | 'y';
  /** The most decimals that a value can have. */
  decimals: number;
  /** Where the control starts. This is also its rest value, so sending it is a stop. */
  start: string;
  example: string;
}

/** What a slider, joystick or tilt control sends. */
export interface ValueOutput {
  kind: 'values';
  fields: ValueField[];
  /** It goes back to its start values when it is let go. */
  returns: boolean;
  /** A sensor is sent this often, changed or not. It is null for a control that a finger moves. */
  sampleMs: number | null;
  format: string | null;
  terminate: boolean;
  sendOnRelease: boolean;
  repeatMs: number | null;
  followDevice: boolean;
}

/** What a button sends. Settings that its mode doesn't use are empty, null or false here. */
export interface MessageOutput {
  kind: 'messages';
  mode: PropsOf<'button'>['mode'];
  press: string;
  release: string;
  hex: boolean;
  repeatMs: number | null;
  followDevice: boolean;
}

/** One id that an indicator shows. */
export interface Input {
  id: string;
  /** A reading that suits the item, for previews. */
  example: string;
  plotted: boolean;
  /** The readings that the item can show, if it has fixed bounds. */
  range?: Range;
  /** The item is on from this reading up. */
  threshold?: number;
}

export interface ItemIo {
  sends: ValueOutput | MessageOutput | null;
  listensFor: Input[];
}

const control = (sends: ValueOutput | MessageOutput): ItemIo => ({ sends, listensFor: [] });

const indicator = (inputs: Omit<Input, 'plotted'>[], plotted = false): ItemIo => ({
  sends: null,
  listensFor: inputs.map((input) => ({ ...input, plotted })),
});

const plotInputs = (props: PropsOf<'plot'>) =>
  linesOf(props).map(({ id, axis }) => {
    const [min, max] =
      axis === 'left' ? [props.yMin, props.yMax] : [props.rightMin, props.rightMax];
    return { id, example: '253', range: min === null || max === null ? undefined : { min, max } };
  });

function axisFields(props: Range & { sendIdX: string; sendIdY: string }): ValueField[] {
  const { min, max } = props;
  const axis = { min, max, decimals: axisDecimals(props), start: deflectedValue(props, 0) };
  return [
    { ...axis, id: props.sendIdX, placeholder: 'x', example: deflectedValue(props, 0.5) },
    { ...axis, id: props.sendIdY, placeholder: 'y', example: deflectedValue(props, 1) },
  ];
}

type Timing = Pick<ValueOutput, 'sendOnRelease' | 'repeatMs'>;

/** A control that returns would send nothing but its rest value, if it sent only when let go. */
function timingOf({ sendOnRelease, repeatMs }: Timing, returns: boolean): Timing {
  return sendOnRelease && !returns
    ? { sendOnRelease, repeatMs: null }
    : { sendOnRelease: false, repeatMs };
}

/**
 * What each item type sends and listens for. Stops, subscriptions, previews and generated sketches
 * all read this table, and a type that is missing from it doesn't compile.
 */
const ITEM_IO: { [Type in ItemType]: (props: PropsOf<Type>) => ItemIo } = {
  button: ({ mode, pressMsg, releaseMsg, hex, repeatMs, followDevice }) =>
    control({
      kind: 'messages',
      mode,
      press: pressMsg,
      release: mode === 'stop' ? '' : releaseMsg,
      hex,
      repeatMs: mode === 'hold' ? repeatMs : null,
      followDevice: mode === 'switch' && followDevice,
    }),
  slider: (props) =>
    control({
      kind: 'values',
      fields: [
        {
          id: props.sendId,
          placeholder: 'v',
          min: props.min,
          max: props.max,
          decimals: Math.max(...[props.min, props.step, props.value].map(decimalsOf)),
          start: wireValue(props.value),
          example: steppedValue(props, valueAt(props, 0.5)),
        },
      ],
      returns: props.autoReturn,
      sampleMs: null,
      format: props.format,
      terminate: props.terminate,
      ...timingOf(props, props.autoReturn),
      followDevice: !props.autoReturn && props.followDevice,
    }),
  joystick: (props) =>
    control({
      kind: 'values',
      fields: axisFields(props),
      returns: props.autoCenter,
      sampleMs: null,
      format: props.format,
      terminate: props.terminate,
      ...timingOf(props, props.autoCenter),
      followDevice: false,
    }),
  tilt: (props) =>
    control({
      kind: 'values',
      fields: axisFields(props),
      returns: true,
      sampleMs: 1000 / props.rateHz,
      format: props.format,
      terminate: props.terminate,
      sendOnRelease: false,
      repeatMs: null,
      followDevice: false,
    }),
  led: ({ listenId, threshold }) =>
    indicator([{ id: listenId, example: plainDecimal(threshold), threshold }]),
  level: ({ listenId, min, max }) => {
    const range = { min, max };
    return indicator([{ id: listenId, example: axisValue(range, valueAt(range, 0.7)), range }]);
  },
  plot: (props) => indicator(plotInputs(props), true),
  label: ({ listenId }) => indicator(listenId === null ? [] : [{ id: listenId, example: '42' }]),
};

export const ioOf = <Type extends ItemType>(item: { type: Type; props: PropsOf<Type> }): ItemIo =>
  ITEM_IO[item.type](item.props);

export const listenIdsOf = (item: Item): string[] => ioOf(item).listensFor.map(({ id }) => id);
