/**
 * Runs in the page. Describes each text that is clipped, leaves its control, overlaps another text
 * or breaks inside a word of at most `maxUnbrokenLength` letters, and each crowded scroll view.
 */
export function listLayoutProblems(maxUnbrokenLength) {
  const TOLERANCE = 2;
  const MIN_SCROLL_VIEW_HEIGHT = 120;
  /** A text of this length with `numberOfLines` is a preview of content that opens in full. */
  const MIN_PREVIEW_LENGTH = 60;
  const problems = new Set<string>();
  const isScrolling = (overflow) => overflow === 'auto' || overflow === 'scroll';

  function listAncestors(element) {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  function isCovered(element) {
    return listAncestors(element).some(
      (ancestor) => ancestor.ariaHidden === 'true' && ancestor.clientWidth === innerWidth,
    );
  }

  /** The line boxes of a part of `node`, without the space above and below the letters. */
  function listLineBoxes(node, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ left, right, top, bottom, height }) => ({
        left,
        right,
        top: top + height / 4,
        bottom: bottom - height / 4,
      }));
  }

  function isClipped({ node, words }, start, end, overflowProperty) {
    for (const ancestor of listAncestors(node.parentElement)) {
      const style = getComputedStyle(ancestor);
      if (isScrolling(style[overflowProperty])) return false;
      if (style.display === 'inline' || style.display === 'contents') continue;
      if (style[overflowProperty] === 'visible' && ancestor.role !== 'button') continue;
      const bounds = ancestor.getBoundingClientRect();
      const isOutside = (box) =>
        box[start] < bounds[start] - TOLERANCE || box[end] > bounds[end] + TOLERANCE;
      if (words.some(({ boxes }) => boxes.some(isOutside))) return true;
    }
    return false;
  }

  function intersects(first, second) {
    return (
      Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
      Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE
    );
  }

  const texts = [];
  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const parent = node.parentElement;
    // A text area scrolls by itself, and a toast covers the screen on purpose.
    if (parent.closest('textarea, [role=status]') || !parent.checkVisibility() || isCovered(parent))
      continue;
    const words = [...node.data.matchAll(/[\p{L}\p{M}\p{N}\p{Co}]+/gu)].map((match) => ({
      word: match[0],
      boxes: listLineBoxes(node, match.index, match.index + match[0].length),
    }));
    const scrollView = listAncestors(node.parentElement).find((ancestor) =>
      isScrolling(getComputedStyle(ancestor).overflowY),
    );
    const label = `"${node.data.slice(0, 40).replace(/\p{Co}/gu, '(icon)')}"`;
    texts.push({ node, words, scrollView, label, boxes: words.flatMap(({ boxes }) => boxes) });
  }

  const shownTexts = texts.filter(
    ({ node }) =>
      node.length < MIN_PREVIEW_LENGTH ||
      getComputedStyle(node.parentElement).overflowX === 'visible',
  );
  for (const [textIndex, text] of shownTexts.entries()) {
    const { label, words, boxes, scrollView } = text;
    if (
      isClipped(text, 'left', 'right', 'overflowX') ||
      isClipped(text, 'top', 'bottom', 'overflowY')
    ) {
      problems.add(`${label} is clipped`);
    }
    const isEmailAddress = text.node.data.includes('@');
    for (const { word, boxes: wordBoxes } of words) {
      const isBroken = wordBoxes.some(({ top }) => top > wordBoxes[0].bottom);
      if (isBroken && word.length <= maxUnbrokenLength && !isEmailAddress)
        problems.add(`"${word}" breaks`);
    }
    for (const other of shownTexts.slice(textIndex + 1)) {
      if (other.scrollView !== scrollView) continue;
      if (boxes.some((box) => other.boxes.some((otherBox) => intersects(box, otherBox)))) {
        problems.add(`${label} overlaps ${other.label}`);
      }
    }
    if (
      scrollView &&
      scrollView.clientHeight < Math.min(MIN_SCROLL_VIEW_HEIGHT, scrollView.scrollHeight)
    ) {
      problems.add(`a scroll view is only ${scrollView.clientHeight} high`);
    }
  }
  if (document.documentElement.scrollWidth > innerWidth) problems.add('the page scrolls sideways');
  return [...problems];
}
