/** Puts a finger on a control, and moves it to `values` if any are given. */
export function finger(controls, itemId, ...values) {
  const move = (...to) => controls.move(itemId, to.map(String));
  controls.begin(itemId);
  if (values.length > 0) move(...values);
  return { move, release: () => controls.end(itemId) };
}
