/** Runs in the page, so it can use nothing from this module. `root` is a screen or a dialog. */
export function findLayoutProblems(root) {
  const TOLERANCE = 1;
  const MIN_TARGET_SIZE = 44;
  const problems = [];

  function measureText(node, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function listAncestors(node) {
    return node.parentElement ? [node.parentElement, ...listAncestors(node.parentElement)] : [];
  }

  function findScroller(node) {
    return listAncestors(node).find((element) =>
      /auto|scroll/.test(getComputedStyle(element).overflowY),
    );
  }

  /** Text that a vertical scroller hides is not clipped. */
  function isClipped(node, rect) {
    const scroller = findScroller(node);
    return listAncestors(node).some((element) => {
      if (element !== root && getComputedStyle(element).overflowX === 'visible') return false;
      const box = element.getBoundingClientRect();
      const isOutsideHorizontally =
        rect.left < box.left - TOLERANCE || rect.right > box.right + TOLERANCE;
      const isOutsideVertically =
        rect.top < box.top - TOLERANCE || rect.bottom > box.bottom + TOLERANCE;
      return (
        box.width > 0 &&
        (isOutsideHorizontally || (isOutsideVertically && !element.contains(scroller ?? null)))
      );
    });
  }

  const boxes = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (!node.parentElement.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
      continue;
    // Every chart label must be whole. Elsewhere, only figures must be.
    const pattern = node.parentElement instanceof SVGElement ? /.+/g : /[+−-]?[$¥]?\d[\d,.]*/g;
    for (const { 0: text, index } of node.data.matchAll(pattern)) {
      const rects = measureText(node, index, index + text.length);
      if (new Set(rects.map(({ top }) => top)).size > 1) problems.push(`wrapped: ${text}`);
      if (rects.some((rect) => isClipped(node, rect))) problems.push(`clipped: ${text}`);
    }
    const visibleRects = measureText(node).filter((rect) => !isClipped(node, rect));
    boxes.push(...visibleRects.map((rect) => ({ node, rect, scroller: findScroller(node) })));
  }

  boxes.forEach((first, index) => {
    for (const second of boxes.slice(index + 1)) {
      if (first.node === second.node || first.scroller !== second.scroller) continue;
      const width =
        Math.min(first.rect.right, second.rect.right) - Math.max(first.rect.left, second.rect.left);
      const height =
        Math.min(first.rect.bottom, second.rect.bottom) - Math.max(first.rect.top, second.rect.top);
      if (width > TOLERANCE && height > TOLERANCE)
        problems.push(`overlap: ${first.node.data} / ${second.node.data}`);
    }
  });

  for (const control of root.querySelectorAll(
    'button, [role=radio], [role=checkbox], [role=link]',
  )) {
    const { offsetWidth, offsetHeight, ariaLabel } = control;
    if (offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE)
      problems.push(`small target: ${ariaLabel}`);
    if (ariaLabel === 'Save' && control.getBoundingClientRect().bottom > innerHeight)
      problems.push('Save is off screen');
  }
  return problems;
}
