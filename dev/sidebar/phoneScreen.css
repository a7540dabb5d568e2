/*
 * The screen stays near the window's corner, because a menu measures its anchor from that corner
 * and is placed from the screen's.
 */
html.framed {
  width: var(--screen-width);
  height: var(--screen-height);
  margin: 20px;
  overflow: hidden;
}

html.framed body {
  position: relative;
  z-index: 1;
  border-radius: 18px;
  overflow: clip;
  /* Makes the body the containing block of whatever is position: fixed. */
  contain: paint;
}
