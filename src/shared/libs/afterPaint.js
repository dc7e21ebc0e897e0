/** Resolves once the next frame is on the screen. A timer alone can run ahead of it. */
export const afterPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
