// These run in the page, on the topmost dialog or else the shown screen, and name what they find at fault.

/** Words and controls that are cut off, spill out of their box or break in two. */
export function findCutOff(): string[] {
  // Some controls reach into a card's margin on purpose.
  const SLACK = 9;
  const scope = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const isShown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]');

  function isCutOff(box: DOMRect, parent: Element | null, scrollsDown = false): boolean {
    if (!parent || !scope.contains(parent)) return box.left < -1 || box.right > innerWidth + 1;
    const { display, overflowX, overflowY, textOverflow } = getComputedStyle(parent);
    if (display === 'inline' || display === 'contents')
      return isCutOff(box, parent.parentElement, scrollsDown);
    // What scrolls sideways is in reach, and so is a shortened name that opens its own page.
    if (overflowX === 'auto') return false;
    if (textOverflow === 'ellipsis' && parent.closest('[role=link], [role=checkbox]')) return false;
    const room = parent.getBoundingClientRect();
    const isInReach = scrollsDown || overflowY === 'auto';
    const isClipped = !isInReach && overflowY !== 'visible' && box.bottom > room.bottom + SLACK;
    const spills = box.left < room.left - SLACK || box.right > room.right + SLACK;
    return isClipped || spills || isCutOff(box, parent.parentElement, isInReach);
  }

  const found = new Set<string>();
  const texts = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    if (!isShown(node.parentElement!)) continue;
    for (const { 0: word, index } of node.textContent!.matchAll(/[^\s\-–/]+/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lines.size > 1 || isCutOff(range.getBoundingClientRect(), node.parentElement))
        found.add(node.textContent!);
    }
  }
  for (const control of [...scope.querySelectorAll('input, textarea, [tabindex="0"]')].filter(isShown)) {
    if (isCutOff(control.getBoundingClientRect(), control.parentElement))
      found.add(control.ariaLabel ?? control.textContent);
  }
  return [...found];
}

/** What a pointer can press and Tab does not reach, and what Tab reaches on a covered screen. */
export function findKeyboardFaults(): string[] {
  const scope = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const covered = [...scope.querySelectorAll('[aria-hidden=true] [tabindex="0"]')].filter((element) =>
    element.checkVisibility({ visibilityProperty: true }),
  );
  return [...scope.querySelectorAll('div, button, a, span')]
    .filter((element) => getComputedStyle(element).cursor === 'pointer')
    .filter((element) => !element.closest('[tabindex="0"], [aria-disabled=true], [aria-hidden=true]'))
    .concat(covered)
    .map((element) => element.outerHTML.slice(0, 200));
}
