// One person's window on the app, signed in through the screens.
import { setTimeout } from 'node:timers/promises';
import type { Browser, Locator, Page, ViewportSize } from '@playwright/test';
import { newestCode } from '../server/client.ts';

export const PHONE = { width: 390, height: 844 };
export const COMPUTER = { width: 1280, height: 800 };
/** The window has this many pixels to a point. */
export const SHARPNESS = 2;

const STILL_MS = 700;

/** Runs in the page: no spinner is in sight. The one at the foot of a long list is not. */
const isLoaded = `![...document.querySelectorAll('[role=progressbar]:not([aria-valuenow])')].some(
  (spinner) => spinner.checkVisibility({ visibilityProperty: true }) && spinner.getBoundingClientRect().top < innerHeight)`;

export interface Visitor {
  page: Page;
  open(path: string): Promise<void>;
  button(name: string | RegExp): Locator;
  tap(name: string | RegExp): Promise<void>;
  choose(name: string): Promise<void>;
  fill(label: string | RegExp, value: string): Promise<void>;
  /** Opens a picker field and chooses a row of it. */
  pick(label: string, text: string): Promise<void>;
  /** Waits for the screen to stop changing, and gives it as a PNG. */
  photograph(): Promise<Buffer>;
}

export async function openWindow(
  browser: Browser,
  serverUrl: string,
  viewport: ViewportSize,
): Promise<Visitor> {
  const page = await browser.newPage({
    baseURL: serverUrl,
    viewport,
    deviceScaleFactor: SHARPNESS,
    timezoneId: 'Asia/Kolkata',
    permissions: ['geolocation'],
    geolocation: { latitude: 12.9422, longitude: 77.5738 },
  });
  // An open dialog takes all taps.
  const front = (): Locator => page.locator('[role=dialog], body:not(:has([aria-modal=true]))').last();
  const words = (): Promise<string> => page.locator('body').innerText();

  const visitor: Visitor = {
    page,
    async open(path) {
      await page.goto(path);
      await page.getByRole('heading').first().waitFor();
      await page.waitForLoadState('networkidle');
    },
    button: (name) => front().getByRole('button', { name, exact: true }).first(),
    tap: (name) => visitor.button(name).click(),
    choose: (name) => front().getByRole('radio', { name }).first().click(),
    fill: (name, value) => front().getByRole('textbox', { name, exact: true }).first().fill(value),
    async pick(label, text) {
      await visitor.tap(new RegExp(`^${label}: `));
      await visitor.fill('Search', text);
      await visitor.tap(new RegExp(text));
    },
    async photograph() {
      await page.mouse.move(0, 0);
      await page.waitForFunction(isLoaded);
      for (let before = ''; before !== (await words()); await setTimeout(STILL_MS)) before = await words();
      return page.screenshot();
    },
  };
  return visitor;
}

export async function signInAs(visitor: Visitor, serverUrl: string, email: string): Promise<void> {
  await visitor.open('/sign-in');
  await visitor.fill('Email', email);
  await visitor.tap('Send code');
  await visitor.button('Sign in').waitFor();
  await visitor.fill('Code', await newestCode(serverUrl, email));
  await visitor.tap('Sign in');
}
