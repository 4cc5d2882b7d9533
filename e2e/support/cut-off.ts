/** Runs in the page. The words and controls on the shown screen or dialog that are cut off, or spill out of their box. */
export function findCutOff(): string[] {
  const scope = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const found = new Set<string>();

  function isCutOff(box: DOMRect, from: Element | null): boolean {
    let scrollsDown = false;
    for (let parent = from; parent; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      if (style.display === 'inline' || style.display === 'contents') continue;
      // What scrolls sideways is in reach, and an ellipsis shows that a name goes on.
      if (style.overflowX === 'auto' || style.overflowX === 'scroll') return false;
      if (style.textOverflow === 'ellipsis' && parent.closest('[role=link], [role=checkbox], [aria-hidden]')) return false;
      const room = parent.getBoundingClientRect();
      if (box.left < room.left - 9 || box.right > Math.min(room.right + 9, innerWidth + 1)) return true;
      scrollsDown ||= style.overflowY === 'auto' || style.overflowY === 'scroll';
      if (!scrollsDown && style.overflowY !== 'visible' && (box.top < room.top - 3 || box.bottom > room.bottom + 3)) return true;
      if (parent === scope) break;
    }
    return false;
  }

  const texts = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    if (!node.parentElement!.checkVisibility({ visibilityProperty: true, opacityProperty: true })) continue;
    if (node.parentElement!.closest('[aria-hidden=true]')) continue;
    for (const word of node.textContent!.matchAll(/[^\s\-–/]+/g)) {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      if (range.getClientRects().length > 1) found.add(`broken: ${word[0]}`);
      else if (isCutOff(range.getBoundingClientRect(), node.parentElement)) found.add(node.textContent!);
    }
  }
  for (const control of scope.querySelectorAll('input, textarea, [tabindex="0"]')) {
    if (!control.checkVisibility({ visibilityProperty: true }) || control.closest('[aria-hidden=true]')) continue;
    if (isCutOff(control.getBoundingClientRect(), control.parentElement)) found.add(control.ariaLabel ?? control.textContent);
  }
  return [...found];
}
