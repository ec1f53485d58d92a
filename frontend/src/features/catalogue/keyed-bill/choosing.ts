// Which record a text means when no one has looked at the suggestions. It is never a guess among several.
import type { ProductMatch } from '@pedhi/core/api/catalogue/product-matches';
import type { Product } from '@pedhi/core/api/catalogue/products';
import { isSameName } from '@pedhi/core/rules/names';

export interface Party {
  id: string;
  name: string;
  phone: string | null;
  address: string | null;
}

export interface Choice<Chosen> {
  typed: string;
  chosen?: Chosen;
  trouble?: 'none' | 'unsure' | 'unreached';
}

export const UNREACHED = { trouble: 'unreached' } as const;

function onlyOf<Chosen>(typed: string, fitting: Chosen[], anyMatch: boolean): Choice<Chosen> {
  return fitting.length === 1
    ? { typed, chosen: fitting[0] }
    : { typed, trouble: anyMatch ? 'unsure' : 'none' };
}

export function chooseParty(typed: string, parties: Party[]): Choice<Party> {
  const named = parties.filter(({ name }) => isSameName(name, typed));
  return onlyOf(typed, named.length > 0 ? named : parties, parties.length > 0);
}

/** `matches` has the best first. A part of a code is not enough, nor are digits that happen to be in a name. */
export function chooseProduct(typed: string, matches: ProductMatch[]): Choice<Product> {
  const best = matches[0]?.match;
  const isWeak = best === 'part' || (best === 'words' && !/\p{L}/u.test(typed));
  return onlyOf(typed, isWeak ? [] : matches.filter(({ match }) => match === best), matches.length > 0);
}
