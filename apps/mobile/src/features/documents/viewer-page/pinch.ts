/** The viewer rounds its scale, so smaller steps would be lost. */
const LEAST_STEP = 0.04;
const WHEEL_PIXELS_PER_E_FOLD = 200;

/** Reports two-finger pinches, and a trackpad's (which arrive as Ctrl + wheel), with the point they centre on. */
export function onPinch(element: HTMLElement, zoom: (factor: number, origin: number[]) => void): void {
  let spread = 0;
  let owed = 1;

  function grow(factor: number, origin: number[]): void {
    owed *= factor;
    if (Math.abs(owed - 1) < LEAST_STEP) return;
    zoom(owed, origin);
    owed = 1;
  }

  function follow(event: TouchEvent): void {
    const [a, b] = Array.from(event.touches);
    const before = spread;
    spread = a && b ? Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY) : 0;
    if (!a || !b) return;
    if (event.cancelable) event.preventDefault();
    if (before && event.type === "touchmove")
      grow(spread / before, [(a.clientX + b.clientX) / 2, (a.clientY + b.clientY) / 2]);
  }

  for (const type of ["touchstart", "touchmove", "touchend"] as const)
    element.addEventListener(type, follow, { passive: false });
  element.addEventListener(
    "wheel",
    (event) => {
      if (!event.ctrlKey) return;
      event.preventDefault();
      grow(Math.exp(-event.deltaY / WHEEL_PIXELS_PER_E_FOLD), [event.clientX, event.clientY]);
    },
    { passive: false },
  );
}
