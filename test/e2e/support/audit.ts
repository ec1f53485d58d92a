// Opens one screen after another, and finds what is wrong with each for someone reading or tapping it.
import { expect } from '@playwright/test';
import axe from 'axe-core';
import { reachFaults, textFaults } from './layout-faults.ts';

/** Gives a function that follows a link, if given one, without reloading the app, and waits for the screen to load. */
export function screenOpener(page) {
  const waiting = new Set();
  let asked = 0;
  page.on('request', (request) => waiting.add(request) && asked++);
  for (const ending of ['requestfinished', 'requestfailed'])
    page.on(ending, (request) => waiting.delete(request));
  page.on('load', () => waiting.clear());

  async function underWay() {
    const [askedBefore, awaited] = [asked, [...waiting].map((request) => request.url())];
    const drawn = await page.evaluate(async () => {
      const before = document.body.innerText;
      await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 60));
      const spinners = [...document.querySelectorAll('[role=progressbar]:not([aria-valuenow])')];
      return (
        before !== '' &&
        // The menu is already there while the web app fetches a screen's code.
        document.querySelector('main')?.innerText !== '' &&
        before === document.body.innerText &&
        !spinners.some(
          (one) =>
            one.checkVisibility({ visibilityProperty: true }) &&
            one.getBoundingClientRect().top < innerHeight,
        )
      );
    });
    return drawn && asked === askedBefore ? awaited : ['drawing'];
  }

  return async (path) => {
    if (path)
      await page.evaluate((address) => {
        history.pushState(null, '', address);
        dispatchEvent(new PopStateEvent('popstate'));
      }, path);
    await expect.poll(underWay, { intervals: [0], message: `${page.url()} loads` }).toEqual([]);
  };
}

function controlAndValueFaults(front) {
  const TOUCH = 44;
  // WCAG's least target, for the dense rows of a table at a computer.
  const POINTER = 24;
  const CONTROLS =
    'a[href], button, input, textarea, select, [role=button], [role=link], [role=radio], [role=checkbox], [role=switch]';
  const RAW = {
    'an id': /[\da-f]{8}-[\da-f]{4}-/,
    'a code or a string key':
      /\b[a-z]+(_[a-z]+|[A-Z][a-z]+)+\b|^(?!(pcs|kg|litre|crates?|cylinders?|cases?|due|advance)$)[a-z][\w.]+$|{{/,
    'a missing value': /\b(undefined|null|NaN|Infinity|Invalid Date)\b|\[object/,
    'a raw date': /\b\d{4}-\d\d-\d\d/,
  };
  const faults = [];
  const shown = (selector) =>
    [...front.querySelectorAll(selector)].filter(
      (one) => one.checkVisibility() && !one.closest('[aria-hidden=true]'),
    );
  const nameOf = (element) => (element.getAttribute('aria-label') ?? element.innerText ?? '').trim();
  const slides = (element) =>
    element !== null && (getComputedStyle(element).overflowX === 'auto' || slides(element.parentElement));

  for (const control of shown(CONTROLS)) {
    const { width, height } = control.getBoundingClientRect();
    if (!/[\p{L}\d]/u.test(nameOf(control))) faults.push(`no name: ${control.outerHTML.slice(0, 80)}`);
    const least = innerWidth >= 900 && control.closest('[role=table]') ? POINTER : TOUCH;
    if (Math.round(Math.min(width, height)) < least) faults.push(`${width} by ${height}: ${nameOf(control)}`);
  }
  for (const element of shown('*')) {
    const own = [...element.childNodes]
      .flatMap((node) => (node instanceof Text ? node.data : []))
      .join('')
      .trim();
    const typed = element.type === 'date' ? '' : element.getAttribute('value');
    for (const words of [own, element.getAttribute('aria-label'), typed])
      for (const [what, pattern] of Object.entries(RAW))
        if (pattern.test(words ?? '')) faults.push(`${what}: ${words}`);
    if (!own && !element.matches(CONTROLS)) continue;
    const { left, right } = element.getBoundingClientRect();
    if ((left < -1 || right > innerWidth + 1) && !slides(element.parentElement))
      faults.push(`off the side: ${nameOf(element)}`);
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.push('the page scrolls sideways');
  return faults;
}

export async function axeFaults(page, within = 'html') {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  // Frames are left out: the one that the app has holds the store, which store.spec.ts checks.
  const violations = await page.evaluate(
    async (part) => (await window.axe.run(part, { resultTypes: ['violations'], iframes: false })).violations,
    within,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** Of the topmost dialog, if one is open. */
export async function faultsOn(page) {
  const front = await page.evaluateHandle(() => [...document.querySelectorAll('body, [aria-modal]')].at(-1));
  const checks = [controlAndValueFaults, textFaults, reachFaults];
  const faults = [];
  for (const check of checks) faults.push(...(await front.evaluate(check)));
  return faults;
}
