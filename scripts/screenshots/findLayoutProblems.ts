/** Runs in the page. Lists controls that are too small or have no name, and text or controls that overflow sideways. */
export const findLayoutProblems = (minTouchSize: number): string[] => {
  const ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
  const controlSelector = ['button', 'input', 'textarea', ...ROLES.map((role) => `[role="${role}"]`)].join();

  const listElements = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) =>
        !element.closest('[aria-hidden="true"]') &&
        element.checkVisibility({opacityProperty: true, visibilityProperty: true}),
    );
  // Icon glyphs are private-use characters.
  const getName = (element: HTMLElement) => (element.ariaLabel ?? element.innerText).replace(/\p{Co}/gu, '').trim();
  const describeElement = (element: HTMLElement) =>
    `${element.role ?? element.localName} "${getName(element).slice(0, 50)}"`;
  const isInHorizontalScroller = ({parentElement}: HTMLElement): boolean =>
    parentElement !== null &&
    (getComputedStyle(parentElement).overflowX === 'auto' || isInHorizontalScroller(parentElement));

  const isTooSmall = ({offsetWidth, offsetHeight}: HTMLElement) => Math.min(offsetWidth, offsetHeight) < minTouchSize;
  const isOutsideViewport = (element: HTMLElement) => {
    const {left, right} = element.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element);
  };
  const isWiderThanBox = (element: HTMLElement) =>
    element.scrollWidth > element.clientWidth + 1 && getComputedStyle(element).textOverflow !== 'ellipsis';

  const controls = listElements(controlSelector);
  const texts = listElements('[dir="auto"]:not(input, textarea)');
  return [
    ...controls
      .filter(isTooSmall)
      .map((element) => `small target: ${describeElement(element)} is ${element.offsetWidth}x${element.offsetHeight}`),
    ...controls.filter((element) => getName(element) === '').map((element) => `no name: ${describeElement(element)}`),
    ...[...[...controls, ...texts].filter(isOutsideViewport), ...texts.filter(isWiderThanBox)].map(
      (element) => `horizontal overflow: ${describeElement(element)}`,
    ),
  ];
};
