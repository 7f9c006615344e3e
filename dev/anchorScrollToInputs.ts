function findScrollContainer(element: Element): Element | null {
  const parent = element.parentElement;
  if (parent === null || getComputedStyle(parent).overflowY === 'auto') return parent;
  return findScrollContainer(parent);
}

/**
 * Keeps an input still when typing in it resizes the content above. On a phone this is the effect
 * of maintainVisibleContentPosition, which react-native-web ignores.
 */
export function anchorScrollToInputs(): void {
  document.addEventListener('beforeinput', ({ target }) => {
    if (!(target instanceof HTMLInputElement)) return;
    const previousTop = target.getBoundingClientRect().top;
    const restorePosition = (): void =>
      findScrollContainer(target)?.scrollBy(0, target.getBoundingClientRect().top - previousTop);
    // React has committed the change by the time the input event bubbles to the document.
    document.addEventListener('input', restorePosition, { once: true });
  });
}
