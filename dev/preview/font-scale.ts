import { Dimensions } from 'react-native';

interface Fiber {
  return: Fiber | null;
  memoizedProps?: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean };
}

/** A text element is at most this many fibers below the component that received its props. */
const MAX_FIBER_DEPTH = 6;

/** Imitates the system text size, which react-native-web ignores. */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale });

  new MutationObserver(() => {
    const unscaledElements = ':is([dir="auto"], input, textarea):not([data-scaled])';
    document.querySelectorAll<HTMLElement>(unscaledElements).forEach((element) => {
      const scale = Math.min(fontScale, readMaxFontScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.scaled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    });
  }).observe(document.body, { childList: true, subtree: true });
}

/** react-native-web drops the scaling props, so they are read from React's fiber tree. */
function readMaxFontScale(element: HTMLElement): number {
  let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  for (let depth = 0; fiber && depth < MAX_FIBER_DEPTH; depth++, fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}
