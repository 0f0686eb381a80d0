// These functions run in the page, so each stands by itself.

/** All that can be read or heard: the title, the text, and the names that screen readers say. */
export function readWords() {
  const spoken = ['aria-label', 'aria-valuetext', 'alt', 'title', 'placeholder'];
  const shown = [...document.body.querySelectorAll('*')].filter(each => each.checkVisibility());
  return [
    document.title,
    ...shown.flatMap(element => [
      ...spoken.map(name => element.getAttribute(name)),
      ...[...element.childNodes].map(node => (node instanceof Text ? node.data : '')),
    ]),
  ].filter(Boolean);
}

/** Every field and piece of text that is shown, with its size. */
export function measureText() {
  return [...document.body.querySelectorAll('*')].flatMap(element => {
    const text = element.matches('input:not([type=range]), textarea')
      ? element.ariaLabel
      : [...element.childNodes].find(node => node instanceof Text && node.data.trim())?.nodeValue;
    return text && element.checkVisibility()
      ? [{ text, px: parseFloat(getComputedStyle(element).fontSize) }]
      : [];
  });
}

/** Text that is cut off, spills from its control, lies on other text, or has no room to scroll. */
export function findMisfits() {
  const SLACK_PX = 1;
  const LEAST_SCROLLING_SHARE = 0.4;
  const top = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const around = (element: Element): Element[] =>
    element ? [element, ...around(element.parentElement)] : [];
  const scrolls = (element: Element) => getComputedStyle(element).overflowY === 'auto';
  const confines = (element: Element) =>
    getComputedStyle(element).overflowX !== 'visible' || element.matches('button, [tabindex="0"]');

  function linesOf(node: Text, from = 0, to = node.length) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    // A font's box is taller than its letters, and than a tight line.
    return [...range.getClientRects()].map(
      ({ x, y, width, height }) => new DOMRect(x, y + height / 4, width, height / 2),
    );
  }
  const overlap = (a: DOMRect, b: DOMRect) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK_PX &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK_PX;

  const texts = [...top.querySelectorAll('*')]
    .filter(each => each.checkVisibility({ visibilityProperty: true }))
    .flatMap(element => [...element.childNodes])
    .filter((node): node is Text => node instanceof Text && !!node.data.trim())
    .map(node => {
      // The family tree is made to be dragged, and so to reach past the screen.
      const all = around(node.parentElement);
      const dragged = all.findLastIndex(each => getComputedStyle(each).cursor === 'grab');
      const boxes = dragged < 0 ? all : all.slice(0, dragged);
      const layer = dragged < 0 ? boxes.find(scrolls) : all[dragged];
      // Longer words are hyphenated, and an address may break anywhere.
      const broken = [...node.data.matchAll(/(?<!\S)\p{L}{2,14}(?=[.,:?]?(\s|$))/gu)].find(
        ({ 0: word, index }) => linesOf(node, index, index + word.length).length > 1,
      );
      return { broken, words: node.data, lines: linesOf(node), boxes, layer };
    });

  const misfits = texts.flatMap(({ words, broken, lines, boxes, layer }, index) => {
    const isCut = boxes.some((box, depth) => {
      const edge = box.getBoundingClientRect();
      const canScroll = boxes.slice(0, depth + 1).some(scrolls);
      return (
        confines(box) &&
        lines.some(
          line =>
            line.left < edge.left - SLACK_PX ||
            line.right > edge.right + SLACK_PX ||
            (!canScroll && (line.top < edge.top || line.bottom > edge.bottom)),
        )
      );
    });
    const covered = texts
      .slice(0, index)
      .filter(other => other.layer === layer)
      .find(other => other.lines.some(line => lines.some(own => overlap(line, own))));
    return [
      isCut && `cut off: ${words}`,
      broken && `broken in two: ${broken[0]}`,
      covered && `on "${covered.words}": ${words}`,
    ];
  });
  const tallest = Math.max(
    ...[...top.querySelectorAll('*')]
      .filter(each => scrolls(each) && each.scrollHeight > each.clientHeight + SLACK_PX)
      .map(each => each.clientHeight),
  );
  const isSqueezed = tallest >= 0 && tallest < innerHeight * LEAST_SCROLLING_SHARE;
  return [...misfits, isSqueezed && `only ${tallest} px to scroll in`].filter(Boolean);
}
