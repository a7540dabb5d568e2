import { use } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect as Square } from 'react-native-svg';

import { colours } from '../../../constants/colours';
import { CanvasScaleContext } from '../../../context/CanvasScaleContext';
import type { Rect } from '../../../core/panel/geometry';
import type { ItemOf } from '../../../core/panel/itemSchema';
import { inkOn } from '../../common/contrast';
import { Box } from '../parts/Box';
import { CentredLabel } from '../parts/CentredLabel';
import { Disc } from '../parts/Disc';
import { ItemText } from '../parts/ItemText';
import { layOutWithSymbol } from './layout';

const TOGGLE = { w: 60, h: 30 };
const STOP_SIGN = { w: 30, h: 30 };

interface Props {
  item: ItemOf<'button'>;
  /** A switch's state. */
  on: boolean;
  /** A switch stands on the button's own colour, and not on a pale card. */
  filled: boolean;
  /** Lines that a switch shows under its label. */
  notes?: string;
}

/** A switch that is off has a white card, so that a panel's switches can be read at a glance. */
export const fillOf = ({ item: { props }, on }: Pick<Props, 'item' | 'on'>) =>
  props.mode === 'switch' && !on ? colours.card : props.fillColor;

/** The knob's side and the word say the state, so that colour is not needed to read it. */
function Toggle({ rect, on, ink }: { rect: Rect; on: boolean; ink: string }) {
  const scale = use(CanvasScaleContext);
  const { x, y, w, h } = rect;
  const outline = { borderRadius: h * scale, borderWidth: (h / 15) * scale, borderColor: ink };
  const word = { x: on ? x + h * 0.2 : x + h * 0.8, y, w: w - h, h };
  return (
    <>
      <Box rect={rect} style={outline} />
      <Disc within={{ x: on ? x + w - h : x, y, w: h, h }} share={on ? 0.68 : 0.52} fill={ink} />
      <ItemText rect={word} size={h * 0.43} align="center" text={on ? 'On' : 'Off'} color={ink} />
    </>
  );
}

function SwitchFace({ item, on, filled, notes }: Props) {
  const text = [item.label, notes].filter(Boolean).join('\n');
  const { label, symbol } = layOutWithSymbol({ ...item, label: text }, TOGGLE, 'after');
  return (
    <>
      <ItemText {...label} text={text} color={filled ? item.labelColor : colours.text} />
      <Toggle rect={symbol} on={on} ink={filled ? inkOn(item.props.fillColor) : colours.muted} />
    </>
  );
}

function StopFace({ item }: Props) {
  const { label, symbol } = layOutWithSymbol(item, STOP_SIGN, 'before');
  return (
    <>
      <Box rect={symbol} style={styles.inert}>
        <Svg width="100%" height="100%" viewBox="0 0 24 24">
          <Path d="M7.4 1h9.2L23 7.4v9.2L16.6 23H7.4L1 16.6V7.4z" fill={item.labelColor} />
          <Square x={8} y={8} width={8} height={8} rx={1.2} fill={item.props.fillColor} />
        </Svg>
      </Box>
      <ItemText {...label} text={item.label} color={item.labelColor} />
    </>
  );
}

const FACES = { hold: CentredLabel, switch: SwitchFace, stop: StopFace };

export function ButtonFace(props: Props) {
  const Face = FACES[props.item.props.mode];
  return <Face {...props} />;
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
