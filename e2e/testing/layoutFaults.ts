/**
 * Runs in the page. Gives each text that runs out of its box or off the screen, other than in a strip that scrolls
 * sideways, and each word that is split over two lines for want of room.
 */
export function layoutFaults(): string[] {
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  function isClipped(text: Element) {
    const { left, right } = text.getBoundingClientRect();
    const offScreen = (left < -1 || right > innerWidth + 1) && !scrollsSideways(text);
    return offScreen || text.scrollWidth > text.clientWidth + 1;
  }

  function splitWords(node: ChildNode) {
    // Japanese has no spaces, and may break between most letters.
    const words = node.nodeValue?.matchAll(/[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Devanagari}\d\u00a0%°]+/gu);
    return [...(words ?? [])].flatMap(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const tops = [...range.getClientRects()].map(({ top }) => top);
      return Math.max(...tops) - Math.min(...tops) > 8 ? [`split: ${word}`] : [];
    });
  }

  return [...document.querySelectorAll('div[dir="auto"], [lang] [lang], h1, h2')]
    .filter((text) => text.checkVisibility({ visibilityProperty: true }) && !text.closest('[aria-hidden="true"]'))
    .flatMap((text) => (isClipped(text) ? [`clipped: ${text.textContent}`] : [...text.childNodes].flatMap(splitWords)));
}
