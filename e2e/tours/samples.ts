export const LONGEST_NAME = 'Wheelchair-mounted watering arm, Mk WWWW';
export const LONGEST_LABEL = 'Left rear wheel motor controller temperature\n'
  .repeat(5)
  .slice(0, 200);
export const READINGS = 't 31\nbat 782\nd 18\na 253\nb 198\n';
