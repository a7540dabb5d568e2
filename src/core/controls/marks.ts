import { bytesToHex } from '../format/hexBytes';
import type { WireLine } from '../protocol/commands';
import { toText } from '../protocol/utf8';

/** How a write is named on a plot's time axis, such as `kp 30.4`. */
export const markOf = (lines: WireLine[], { hex = false } = {}) =>
  lines
    .flatMap(({ bytes, sets, drives }) => {
      if (drives.length > 0) return drives.map((id) => `${id} ${sets.get(id)}`);
      return hex ? bytesToHex(bytes) : toText(bytes);
    })
    .filter(Boolean)
    .join(', ');
