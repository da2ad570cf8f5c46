/** Runs in the page. Names whatever is cut off, squeezed or too small to tap. */
export function layoutFaults(): string[] {
  const TOLERANCE = 1.5;
  const faults = new Set<string>();
  const shown = (selector: string): HTMLElement[] =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      part =>
        part.checkVisibility({visibilityProperty: true}) &&
        !part.closest('[aria-hidden=true], [inert]'),
    );
  function report(fault: string, part: HTMLElement): void {
    faults.add(`${fault}: ${(part.ariaLabel ?? part.innerText).slice(0, 50)}`);
  }

  /** Whether `part` leaves a box around it that cannot be scrolled that way. */
  function sticksOut(part: HTMLElement, axis: 'X' | 'Y'): boolean {
    const [from, to] =
      axis === 'X'
        ? (['left', 'right'] as const)
        : (['top', 'bottom'] as const);
    const own = part.getBoundingClientRect();
    for (let box = part.parentElement; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      const overflow = style[`overflow${axis}`];
      if (/auto|scroll/.test(overflow)) return sticksOut(box, axis);
      const isEdge =
        overflow === 'hidden' || box === document.body || box.role === 'button';
      const edge = box.getBoundingClientRect();
      const isOut =
        own[from] < edge[from] - TOLERANCE || own[to] > edge[to] + TOLERANCE;
      if (isEdge && isOut) return true;
    }
    return false;
  }

  const controls = shown(
    'input, textarea, button, [role=tab], [role=radio], [role=switch]',
  );
  const texts = shown('[dir=auto]:not(input, textarea)').filter(text =>
    text.innerText.trim(),
  );
  for (const part of [...controls, ...texts]) {
    if (sticksOut(part, 'X') || sticksOut(part, 'Y')) report('Cut off', part);
  }
  for (const control of controls) {
    const {width, height} = control.getBoundingClientRect();
    const isPicture = control.dataset.testid === 'image';
    if (Math.min(width, height) < 43.5 && !isPicture) report('Small', control);
  }
  for (const text of texts) {
    const {textOverflow, fontSize} = getComputedStyle(text);
    if (text.scrollWidth <= text.clientWidth + TOLERANCE) continue;
    // An ellipsis is fine, as long as enough text is left to read.
    if (textOverflow !== 'ellipsis') report('Overflows', text);
    else if (text.clientWidth < 4 * parseFloat(fontSize)) {
      report('Squeezed', text);
    }
  }
  return [...faults];
}
