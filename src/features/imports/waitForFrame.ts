/** Lets the screen draw and take input between two parts of a long computation. */
export function waitForFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => resolve()));
}
