/** Prints a measurement without the stack trace that Jest adds to console.log. */
export const printFigure = (text: string) => process.stdout.write(`Simulated: ${text}\n`);
