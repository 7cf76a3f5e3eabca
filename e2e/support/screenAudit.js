import { AxeBuilder } from '@axe-core/playwright';

/** Runs in the page. Returns a description of each layout or text defect. */
function findPageDefects() {
  const minTargetSize = 43.5;
  const controlSelector =
    'input, textarea, button, [role=checkbox], [role=radio], [role=switch], [role=tab], [role=slider]';
  const rawKeyPattern = /^[a-z]\w+(\.\w+)+$|{{|\bundefined\b|\bNaN\b/;

  const listExposed = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"], [inert]'),
    );
  const getName = (element) => element.getAttribute('aria-label') ?? element.textContent;
  const isInHorizontalScroller = ({ parentElement }) =>
    parentElement !== null &&
    (getComputedStyle(parentElement).overflowX === 'auto' || isInHorizontalScroller(parentElement));

  function isTooSmall(element) {
    const { width, height } = element.getBoundingClientRect();
    return Math.min(width, height) < minTargetSize;
  }

  function isOffScreen(element) {
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > window.innerWidth + 1) && !isInHorizontalScroller(element);
  }

  const controls = listExposed(controlSelector);
  const texts = listExposed('[dir=auto]');
  return [
    ...controls.filter(isTooSmall).map((element) => `under 44 points: ${getName(element)}`),
    ...[...controls, ...texts]
      .filter(isOffScreen)
      .map((element) => `off screen: ${getName(element)}`),
    ...[...controls, ...texts]
      .map(getName)
      .filter((name) => rawKeyPattern.test(name))
      .map((name) => `untranslated: ${name}`),
  ];
}

/** Lists serious accessibility violations, small targets, horizontal overflow and raw keys. */
export async function auditScreen(page) {
  // Legacy mode skips the blank page that axe otherwise opens to combine the results of frames.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  return [...seriousViolations, ...(await page.evaluate(findPageDefects))];
}
