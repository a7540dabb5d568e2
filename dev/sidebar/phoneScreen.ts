import { Observable } from '../../src/core/Observable';
import type { FakeDisplay } from '../FakeDisplay';
import './phoneScreen.css';

const SMALLEST_WINDOW = { width: 1000, height: 600 };
const PHONE = { short: 360, long: 800 };
/** The room above and below an upright phone's screen, as phoneScreen.css places it. */
const SURROUND = 40;

/** Whether the app is in the phone frame, beside the sidebar, or alone in the window. */
export const framed = new Observable(false);

/**
 * Keeps the app's screen, and the display's rotation, in step with the window and the orientation
 * lock. In the frame the page's body is the screen, so that modals stay inside it, and the visual
 * viewport, which react-native-web takes for the window, reports the body's size.
 */
export function startPhoneScreen(display: FakeDisplay): void {
  const page = document.documentElement;
  const viewport = window.visualViewport!;
  const alone = new URLSearchParams(location.search).has('alone');

  function fit() {
    const roomy =
      !alone && innerWidth >= SMALLEST_WINDOW.width && innerHeight >= SMALLEST_WINDOW.height;
    const landscape = roomy ? display.locked === 'landscape' : innerWidth > innerHeight;
    const screen = landscape
      ? { width: PHONE.long, height: PHONE.short }
      : { width: PHONE.short, height: Math.min(PHONE.long, innerHeight - SURROUND) };

    for (const [side, value] of Object.entries(screen)) {
      page.style.setProperty(`--screen-${side}`, `${value}px`);
      if (roomy) Object.defineProperty(viewport, side, { value, configurable: true });
      else Reflect.deleteProperty(viewport, side);
    }
    page.classList.toggle('framed', roomy);
    page.classList.toggle('landscape', landscape);
    if (roomy || framed.get()) viewport.dispatchEvent(new Event('resize'));
    framed.set(roomy);
    display.turn(landscape ? 90 : 0);
  }

  fit();
  window.addEventListener('resize', fit);
  // A phone turns a moment after it is asked to, so a lock that passes between screens turns nothing.
  display.onLockChange(() => requestAnimationFrame(fit));
}
