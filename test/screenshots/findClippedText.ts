/**
 * Runs in the page. Lists the words that are cut off at a side or split across
 * lines, anywhere in the scrolled length of the visible screen.
 */
export function findClippedText(): string[] {
  const TOLERANCE_PX = 1;
  // An email address, a link or a reference can be wider than any phone.
  const MAX_UNBROKEN_LENGTH = 18;

  /** Null when the text scrolls sideways or is shortened with an ellipsis. */
  function findClippingBounds(element: Element) {
    let left = 0;
    let right = window.innerWidth;
    for (let box: Element | null = element; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (style.overflowX === 'auto' || style.textOverflow === 'ellipsis') {
        return null;
      }
      if (style.overflowX === 'hidden') {
        left = Math.max(left, box.getBoundingClientRect().left);
        right = Math.min(right, box.getBoundingClientRect().right);
      }
    }
    return { left: left - TOLERANCE_PX, right: right + TOLERANCE_PX };
  }

  const defects = new Set<string>();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (
      !element?.checkVisibility({
        opacityProperty: true,
        visibilityProperty: true,
      })
    ) {
      continue;
    }
    const bounds = findClippingBounds(element);
    // A line may break after a hyphen, a slash or a zero-width space.
    const words = (node.textContent ?? '').matchAll(/[^ \n\-–/\u200b]+/g);
    for (const { 0: word, index } of words) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const boxes = [...range.getClientRects()].filter(({ width }) => width);
      const lineCount = new Set(boxes.map(({ top }) => Math.round(top))).size;
      if (lineCount > 1 && word.length <= MAX_UNBROKEN_LENGTH) {
        defects.add(`"${word}" is split across lines`);
      }
      if (
        bounds &&
        boxes.some((box) => box.left < bounds.left || box.right > bounds.right)
      ) {
        defects.add(`"${word}" is cut off`);
      }
    }
  }
  return [...defects];
}
