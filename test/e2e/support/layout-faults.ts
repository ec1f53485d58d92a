// Checks of a screen's or a dialog's layout. Each is sent to the page by itself, so they can share nothing.

/** Text that cannot be read whole. */
export function textFaults(front) {
  /** Anything longer was typed by someone, and may end in an ellipsis or be split across lines. */
  const LONGEST = { ownText: 55, word: 15 };
  const faults = [];
  const report = (what, words) => faults.push(`${what}: ${words.trim().replace(/\s+/g, ' ').slice(0, 60)}`);
  const shown = [...front.querySelectorAll('*')].filter(
    (one) => one.checkVisibility({ opacityProperty: true }) && !one.closest('[aria-hidden=true], svg'),
  );
  const around = (element) => (element === front ? [] : [element, ...around(element.parentElement)]);
  const common = (a, b) => ({
    left: Math.max(a.left, b.left),
    right: Math.min(a.right, b.right),
    top: Math.max(a.top, b.top),
    bottom: Math.min(a.bottom, b.bottom),
  });
  const hasArea = ({ left, right, top, bottom }) => right - left > 1 && bottom - top > 1;
  const isInside = (a, b) =>
    a.left > b.left - 1.5 && a.right < b.right + 1.5 && a.top > b.top - 1.5 && a.bottom < b.bottom + 1.5;

  /** A word's box on each line that it takes, without the room that the typeface leaves above and below. */
  function boxesOf(node, { index, 0: word }) {
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    return [...range.getClientRects()].filter(hasArea).map(({ left, right, top, bottom, height }) => ({
      left,
      right,
      top: top + height / 4,
      bottom: bottom - height / 4,
    }));
  }

  const drawn = [];
  function checkText(element, node) {
    const frames = around(element).map((one) => ({
      style: getComputedStyle(one),
      box: one.getBoundingClientRect(),
    }));
    const firstScroller = frames.findIndex(({ style }) => style.overflow.includes('auto'));
    const fixed = firstScroller < 0 ? frames : frames.slice(0, firstScroller);
    const clips = ({ style }) => style.overflow !== 'visible';
    const shortens = frames[0].style.textOverflow === 'ellipsis';
    for (const match of node.data.matchAll(/(?:[−+]?₹)?\d[\d,.]*\d|[\p{L}\p{M}\d]+/gu)) {
      const [word, boxes] = [match[0], boxesOf(node, match)];
      const leaves = ({ box }) => boxes.some((part) => !isInside(part, box));
      if (fixed.filter(clips).some(leaves)) {
        if (word.includes('₹')) report('an amount is cut off', word);
        else if (!shortens) report('cut off', element.textContent);
        else if (frames[0].style.paddingBottom !== '0px')
          report('shows past its ellipsis', element.textContent);
        else if (element.textContent.length <= LONGEST.ownText) report('shortened', element.textContent);
        continue;
      }
      const whole =
        node.data.slice(0, match.index).match(/\S*$/)[0] + node.data.slice(match.index).match(/^\S*/)[0];
      if (
        boxes.some(({ top }) => top > boxes[0].bottom) &&
        (/[₹,]/.test(word) || whole.length <= LONGEST.word)
      )
        report('split across lines', word);
      if (fixed.filter(({ style }) => style.borderBottomWidth !== '0px').some(leaves))
        report('spills out of its box', element.textContent);
      for (const box of boxes)
        drawn.push({
          element,
          box: frames.filter(clips).reduce((part, frame) => common(part, frame.box), box),
        });
    }
  }
  for (const element of shown)
    for (const node of element.childNodes)
      if (node instanceof Text && !element.matches('textarea')) checkText(element, node);

  // A toast lies over the screen on purpose, and lets taps through.
  const isToast = (element) =>
    element.closest('[role=status], [role=alert]') && getComputedStyle(element).pointerEvents === 'none';
  const inSight = drawn.filter(({ element, box }) => hasArea(box) && !isToast(element));
  for (const [index, { element, box }] of inSight.entries()) {
    const other = inSight
      .slice(index)
      .find((one) => one.element !== element && hasArea(common(one.box, box)));
    if (other) report('overlaps other text', element.textContent);
  }

  const pen = new OffscreenCanvas(1, 1).getContext('2d');
  for (const input of shown.filter((one) => one.matches('input'))) {
    const isFigure = ['decimal', 'numeric', 'tel'].includes(input.inputMode);
    const words = input.value ? (isFigure ? input.value : '') : input.placeholder;
    pen.font = getComputedStyle(input).font;
    if (pen.measureText(words).width > input.clientWidth + 1) report('too long for its field', words);
  }
  return faults;
}

/** Pinned controls that something covers, and last controls that cannot be scrolled clear of it. */
export function reachFaults(front) {
  const LEAST_SCROLLING_HEIGHT = 96;
  const CONTROLS = 'button, input, [role=link], [role=switch]';
  const faults = [];
  const report = (what, element) =>
    faults.push(`${what}: ${(element.ariaLabel ?? element.textContent).slice(0, 60)}`);
  const within = (parent, selector) =>
    [...parent.querySelectorAll(selector)].filter(
      (one) => one.checkVisibility({ opacityProperty: true }) && !one.closest('[aria-hidden=true]'),
    );
  const footOf = (element) => element.getBoundingClientRect().bottom - 4;

  function check(control) {
    const { left, width } = control.getBoundingClientRect();
    const onTop = document.elementFromPoint(left + width / 2, footOf(control));
    // A disabled control lets taps through to what holds it.
    if (!control.contains(onTop) && !(control.disabled && onTop?.contains(control)))
      report('out of reach', control);
  }

  const scrollers = within(front, 'div').filter((one) => getComputedStyle(one).overflow.includes('auto'));
  for (const control of within(front, CONTROLS))
    if (!scrollers.some((scroller) => scroller.contains(control))) check(control);
  for (const scroller of scrollers) scroller.scrollTop = scroller.scrollHeight;
  for (const scroller of scrollers.filter((one) => getComputedStyle(one).overflowY === 'auto')) {
    if (scroller.clientHeight < Math.min(scroller.scrollHeight, LEAST_SCROLLING_HEIGHT))
      report('too little room to scroll', scroller);
    const [last] = within(scroller, CONTROLS).sort((a, b) => footOf(b) - footOf(a));
    if (last && footOf(last) > scroller.getBoundingClientRect().top) check(last);
  }
  for (const scroller of scrollers) scroller.scrollTop = 0;
  return faults;
}
