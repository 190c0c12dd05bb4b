/**
 * Lists the controls without a role, a name or a 44-point target, and the content that overflows
 * the screen sideways. It runs in the page, so it cannot refer to anything outside its body.
 */
export function listLayoutProblems(): string[] {
  const MIN_TARGET_SIZE = 44;
  const problems: string[] = [];

  const getName = (element: HTMLElement) => element.ariaLabel ?? element.innerText;

  function findVisibleElements(selector: string): HTMLElement[] {
    return Array.from(document.querySelectorAll<HTMLElement>(selector)).filter(
      (element) =>
        element.checkVisibility() &&
        !element.closest('[aria-hidden="true"], [role="presentation"]'),
    );
  }

  function canPanSideways(element: Element | null): boolean {
    if (!element) return false;
    const isScrollable = getComputedStyle(element).overflowX === 'auto';
    return (
      isScrollable || element.matches('.leaflet-container') || canPanSideways(element.parentElement)
    );
  }

  for (const control of findVisibleElements('[tabindex="0"], button, input, textarea')) {
    const name = getName(control);
    const { offsetWidth: width, offsetHeight: height } = control;
    if (!control.matches('[role], button, input, textarea')) problems.push(`"${name}" has no role`);
    if (!/[\p{L}\p{N}]/u.test(name)) problems.push(`${control.outerHTML} has no name`);
    if (Math.min(width, height) < MIN_TARGET_SIZE)
      problems.push(`"${name}" is ${width} x ${height}`);
  }

  // React Native for Web sets `dir` on every text element.
  for (const element of findVisibleElements('[dir], [role]')) {
    const { left, right } = element.getBoundingClientRect();
    const isOutside = Math.round(left) < 0 || Math.round(right) > window.innerWidth;
    if (isOutside && !canPanSideways(element)) problems.push(`"${getName(element)}" overflows`);
  }
  return problems;
}
