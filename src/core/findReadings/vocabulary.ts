// Words that sketches often print, as regular expression source.

/** A letter of any common script. */
export const LETTER = String.raw`[A-Za-z\xc0-\u1fff\u3040-\ud7ff]`;

/** Keys whose value says which sensor a line is about, as in `"sensor":"porch"`. */
export const NAMING_KEYS = 'id|name|sensor|type|topic|key|label|node|device|room|channel|ch';

export const STATE_KEYS = 'status|state|mode|dir|direction|alarm|alert';

export const STATE_WORDS = 'on|off|true|false|null|high|low|yes|no|ok|open|closed';

export const UNITS = [
  String.raw`(?:[°º*'\ufffd]|deg(?:rees?)? ?)(?:[Cc]elsius|[Ff]ahrenheit|[CFKС])?|Celsius|Fahrenheit|% ?RH|[%％℃℉]`,
  String.raw`[ckm]?m(?:/s(?:\^?2|²)?|/h)?|[µum]g/m[3³]|rad(?:/s)?|[lL]/(?:min|h)`,
  String.raw`[mk]?(?:[AW]h|[VAWNJ]|Hz|g|s)|[hk]?Pa|m?bar|psi|rpm|RPM|bpm|BPM|pp[mb]|PPM`,
  String.raw`lux|lx|dBm?|[µu][sT]|m[lL]|in(?:ch(?:es)?)?|ft|mph|[CFKL]`,
  '[мк]?(?:Вт|[ВАг])|[смк]?м|[гк]?Па|лк|度|[厘毫]?米',
].join('|');
