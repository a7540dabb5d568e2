/**
 * A browser follows a touch with a click on whatever lies under the finger by then, such as the
 * backdrop of the sheet that the touch opened. A phone doesn't, so those clicks are held back.
 */
export function suppressGhostClicks(): void {
  let touched: EventTarget[] = [];
  window.addEventListener('pointerdown', (event) => (touched = event.composedPath()), true);
  window.addEventListener(
    'click',
    (event) => {
      if (event.pointerType === 'touch' && !touched.includes(event.target!))
        event.stopPropagation();
    },
    true,
  );
}
