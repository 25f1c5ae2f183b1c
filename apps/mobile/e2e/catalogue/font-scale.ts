/**
 * Runs in the page. Scales each text as a phone with the system font scale `fontScale` does,
 * which includes the limits in its React props.
 */
export function applyFontScale(fontScale) {
  function getScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier >= 1) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  const changes = [...document.querySelectorAll<HTMLElement>('#root [style*="font-size"]')]
    .filter((element) => !element.closest('svg') && !element.dataset.isScaled)
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: getScale(element) };
    });
  for (const { element, fontSize, lineHeight, scale } of changes) {
    element.dataset.isScaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
  return changes.length;
}
