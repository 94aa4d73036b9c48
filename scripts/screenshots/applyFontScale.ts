interface Fiber {
  return: Fiber | null;
  memoizedProps: {maxFontSizeMultiplier?: number; allowFontScaling?: boolean} | null;
}

/**
 * Runs in the page. Scales the text on display as a phone's font setting does; a `fontScale` of 1 restores it.
 * `useWindowDimensions().fontScale` stays 1 in a browser, so layouts that switch on it keep their default form.
 */
export const applyFontScale = (fontScale: number): void => {
  const STYLE_ID = 'font-scale';
  document.getElementById(STYLE_ID)?.remove();
  if (fontScale === 1) return;

  // react-native-web drops both props, so only the React tree has them. Icons set `allowFontScaling` to false.
  const getMaxScale = (element: Element): number => {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber = fiberEntry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return Infinity;
  };

  const rules = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea')].map(
    (element, index) => {
      const scale = Math.min(fontScale, getMaxScale(element));
      const {fontSize, lineHeight} = getComputedStyle(element);
      element.dataset.textIndex = String(index);
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: ${lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`} !important;
      }`;
    },
  );
  document.head.append(Object.assign(document.createElement('style'), {id: STYLE_ID, textContent: rules.join('\n')}));
};
