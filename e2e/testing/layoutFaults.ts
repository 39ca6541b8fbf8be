/**
 * Runs in the page. Gives each text that runs out of its box or is cut off by one around it, other than in a strip that
 * scrolls sideways, and each word that is split over two lines for want of room.
 */
export function layoutFaults(): string[] {
  function isClipped(text: Element) {
    const { left, right } = text.getBoundingClientRect();
    for (let frame = text.parentElement; frame; frame = frame.parentElement) {
      const { overflowX } = getComputedStyle(frame);
      if (overflowX === 'auto') break;
      const box = frame.getBoundingClientRect();
      const cuts = overflowX === 'hidden' || frame === document.body;
      if (cuts && (left < box.left - 1 || right > box.right + 1)) return true;
    }
    return text.scrollWidth > text.clientWidth + 1;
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
