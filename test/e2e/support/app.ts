// Drives the app as a person does: by the names of the things on screen.
import { businessApi } from '@pedhi/core/api/team/businesses';
import { newestCode } from '../../../dev/server/client.ts';

const FIELD_ROLES = ['salesperson', 'delivery'];

const exactly = (name) => (typeof name === 'string' ? { name, exact: true } : { name });

export function driveApp(page, serverUrl) {
  // Screens further down the stack stay in the page, hidden. An open dialog takes all taps.
  const shown = (locator) => locator.filter({ visible: true });
  const front = () => page.locator('[role=dialog], body:not(:has([aria-modal=true]))').last();
  const byRole = (role) => (name) => front().getByRole(role, exactly(name));

  const setCookie = (name, value) =>
    page.context().addCookies([{ name, value, url: serverUrl, httpOnly: true }]);
  let isPhone = false;

  const app = {
    page,
    button: byRole('button'),
    control: (name) => byRole('button')(name).or(byRole('radio')(name)).or(byRole('switch')(name)),
    field: byRole('textbox'),
    heading: byRole('heading'),
    /** A `Fact`, a `Tile` or the total, by its label. */
    fact: byRole('group'),
    text: (text) => shown(page.getByText(text)),
    /** A list row, by any of its words. */
    row: (text) => front().getByRole('button').or(front().getByRole('checkbox')).filter({ hasText: text }),
    tap: (name) => app.button(name).click(),
    fill: (label, value) => app.field(label).fill(value),
    choose: (name) => byRole('radio')(name).click(),
    toggle: (name) => byRole('switch')(name).click(),

    /** Opens a picker field and chooses a row of it. */
    async pick(label, text) {
      await app.tap(new RegExp(`^${label}: `));
      await app.fill('Search', text);
      await app.row(text).first().click();
    },

    async pickDay(label, day) {
      await app.tap(new RegExp(`^${label}: `));
      await page.getByLabel('Day', { exact: true }).fill(day);
    },

    /** Goes to a place by the dock or sidebar, or else through More. */
    async go(place) {
      const link = (name) => page.getByRole('navigation').getByRole('link', exactly(name));
      await link('More').waitFor();
      if (await link(place).count()) return link(place).click();
      await link('More').click();
      await app.button(new RegExp(`^${place}`)).click();
    },

    /** From the email step of signing in. */
    async enterEmailAndCode(email) {
      await app.fill('Email', email);
      await app.tap('Send code');
      await app.field('Code').waitFor();
      await app.fill('Code', await newestCode(serverUrl, email));
      await app.tap('Sign in');
    },

    /** From now on this browser runs the phone app with stand-ins, not the shipped web app. */
    async playPhone() {
      isPhone = true;
      await setCookie('plays', 'phone');
    },

    /** Opens the app where this member signed in earlier: field staff on a phone, the office in the web app. `saved` can set `language` and `theme`. */
    async openAs(person, path = '/', saved = {}) {
      await app.startAs(person, path, saved);
      await page.getByRole('navigation').waitFor();
    },

    /** The same for anyone, or no one, without waiting for a business's screens. */
    async startAs(person, path, saved) {
      const session = {
        user: person?.user,
        business: await person?.call(businessApi.getBusiness, {}),
        ...saved,
      };
      if (FIELD_ROLES.includes(session.business?.role)) await app.playPhone();
      // The web app keeps the first half of its token in a cookie.
      const hidden = person && !isPhone ? person.token.length / 2 : 0;
      if (hidden) await setCookie('session', person.token.slice(0, hidden));
      await page.goto(`${serverUrl}/dev/inbox/messages?to=nobody`);
      await page.evaluate(saveRows, [
        { shelf: 'device', key: 'session', value: JSON.stringify(session) },
        ...(person ? [{ shelf: 'keychain', key: 'token', value: person.token.slice(hidden) }] : []),
      ]);
      await page.goto(serverUrl + path);
    },
  };
  return app;
}

function saveRows(rows) {
  return new Promise((resolve) => {
    const opening = indexedDB.open('pedhi', 1);
    opening.onupgradeneeded = () => opening.result.createObjectStore('rows', { keyPath: ['shelf', 'key'] });
    opening.onsuccess = () => {
      const transaction = opening.result.transaction('rows', 'readwrite');
      for (const row of rows) transaction.objectStore('rows').put(row);
      transaction.oncomplete = () => resolve();
    };
  });
}
