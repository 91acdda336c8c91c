/** React Navigation reads a `screen` getter when the route first renders, and not before. */
export function deferScreen<Screen>(loadScreen: () => Screen) {
  return {
    get screen() {
      return loadScreen();
    },
  };
}
