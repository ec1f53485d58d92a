// A shopper with no browser, for demo data and tests: it keeps a store's cookies and sends its forms.
export interface StorePage {
  status: number;
  url: string;
  headers: Headers;
  html: string;
}

export type Fields = Record<string, string>;

export interface Shopper {
  /** Takes a whole address, or a path below the store's. With `form` it posts. Redirects are followed. */
  open(address: string, form?: Fields): Promise<StorePage>;
  add(product: { id: string }, qty?: number): Promise<StorePage>;
  /** Opens checkout, and gives its form filled in and ready to send. */
  fillCheckout(details?: Fields): Promise<Fields>;
  checkOut(details?: Fields): Promise<StorePage>;
}

const USUAL_DETAILS = {
  name: 'Priya Nair',
  phone: '9845012345',
  address: '14 Lake View Road, Indiranagar',
  city: 'Bengaluru',
  pinCode: '560038',
  stateCode: '29',
  payBy: 'cod',
};

export function hiddenFields({ html }: StorePage): Fields {
  const inputs = html.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g);
  return Object.fromEntries([...inputs].map(([, name = '', value = '']) => [name, value]));
}

export function newShopper(storeUrl: string, headers: Fields = {}): Shopper {
  const cookies = new Map<string, { pair: string; path: string }>();
  const shopper: Shopper = {
    async open(address, form) {
      const url = URL.canParse(address) ? address : storeUrl + address;
      const sent = [...cookies.values()].filter(({ path }) => new URL(url).pathname.startsWith(path));
      const response = await fetch(url, {
        method: form ? 'POST' : 'GET',
        body: form && new URLSearchParams(form),
        headers: { cookie: sent.map(({ pair }) => pair).join('; '), ...headers },
        redirect: 'manual',
      });
      for (const cookie of response.headers.getSetCookie())
        cookies.set(cookie.replace(/=.*/, ''), {
          pair: cookie.replace(/;.*/, ''),
          path: /Path=([^;]*)/.exec(cookie)?.[1] ?? '/',
        });
      const page = { status: response.status, url, headers: response.headers, html: await response.text() };
      const next = response.headers.get('location');
      return next ? shopper.open(new URL(next, url).href) : page;
    },
    add: ({ id }, qty = 1) => shopper.open('/cart', { productId: id, qty: String(qty) }),
    fillCheckout: async (details) => ({
      ...hiddenFields(await shopper.open('/checkout')),
      ...USUAL_DETAILS,
      ...details,
    }),
    checkOut: async (details) => shopper.open('/checkout', await shopper.fillCheckout(details)),
  };
  return shopper;
}
