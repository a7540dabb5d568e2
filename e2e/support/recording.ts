import type { Page } from '@playwright/test';

/**
 * Has the device print for `seconds` without the wait, by moving the page's clocks forward.
 * `linesAt` gives what is printed at each second, and runs in the page.
 */
export function record(
  page: Page,
  seconds: number,
  rateHz: number,
  linesAt: (second: number) => string,
) {
  return page.evaluate(`{
    if (window.skippedMs === undefined) {
      const [now, date] = [performance.now.bind(performance), Date.now];
      Object.assign(window, { skippedMs: 0, recordedSeconds: 0 });
      performance.now = () => now() + skippedMs;
      Date.now = () => date() + Math.round(skippedMs);
    }
    const linesAt = ${linesAt};
    const passes = Math.ceil(${rateHz} / 10);
    const start = performance.now();
    for (let done = passes; done <= ${seconds * rateHz}; done += passes) {
      const lines = Array.from({ length: passes }, () => linesAt((recordedSeconds += ${1 / rateHz})));
      skippedMs += Math.max(0, start + done * ${1000 / rateHz} - performance.now());
      standIns.link.push(lines.join(''));
    }
  }`);
}
