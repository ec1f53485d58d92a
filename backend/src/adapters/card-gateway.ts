// The card gateway, by a few vendor-neutral HTTP calls.
export interface CardGateway {
  url: string;
}

export function httpCardGateway(url: string): CardGateway {
  return { url };
}
