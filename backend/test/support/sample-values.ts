// Values that the sample requests of several wings share.
import { NOW, TODAY } from './sample-business.ts';

/** The id that a phone has made up for a new record. */
export const NEW_ID = '0b6f1c1e-52d4-4f0a-9d57-3a8e7c94b210';

export const page = { q: '', limit: 100, cursor: '' };
export const [reason, note, at] = ['Entered by mistake', 'Ring before coming', NOW];
export const pin = { lat: 12.925, lng: 77.5938 };
export const party = {
  gstin: '29AABCR1718E1ZL',
  stateCode: '29',
  address: '7 Temple Street',
  town: 'Bengaluru',
  pincode: '560041',
  phone: '9845098450',
};
export const period = { from: '2026-08-01', to: TODAY };
export const month = { month: '2026-08' };

export const idOf = ({ id }) => ({ id });
export const each = (names, input) => Object.fromEntries(names.split(/\s+/).map((name) => [name, input]));
