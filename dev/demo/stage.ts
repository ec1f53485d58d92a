// What every demo business is made with: its owner, the moving clock, and ways to open it and staff it.
import { accountApi } from '@pedhi/core/api/team/accounts';
import { businessApi, type TradeFeature } from '@pedhi/core/api/team/businesses';
import { cashApi } from '@pedhi/core/api/billing/cash';
import { type Container, containerApi } from '@pedhi/core/api/field/containers';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { invoiceSettingsApi, type InvoiceSettingsChanges } from '@pedhi/core/api/billing/invoice-settings';
import { memberApi } from '@pedhi/core/api/team/members';
import { addDays, addMinutes, type Day, dayOf, type Moment, startOfDay } from '@pedhi/core/rules/calendar';
import { hasRightCheckCharacter } from '@pedhi/core/rules/gstin';
import type { Role } from '@pedhi/core/rules/roles';
import { type Person, signIn } from '../server/client.ts';
import type { DevServer } from '../server/dev-server.ts';
import { type Random, seededRandom } from './random.ts';

export interface Firm {
  identity: {
    legalName: string;
    gstin: string;
    address: string;
    town?: string;
    pincode?: string;
    phone: string;
  };
  fssai?: string;
  tradeFeatures: TradeFeature[];
  invoicing: InvoiceSettingsChanges;
  /** How many days ago it began to use Pedhi. */
  age: number;
}

export interface Stage {
  server: DevServer;
  now: Moment;
  random: Random;
  /** Everyone who has been signed in. */
  cast: Person[];
  day: (daysAgo: number) => Day;
  /** Today's working hours are squeezed into the hours just gone, so nothing lies in the future. */
  moment: (daysAgo: number, hour: number) => Moment;
  moveTo: (daysAgo: number, hour: number) => void;
}

export const OPENING_HOUR = 8;
/** The hour of the working day that the present stands for. */
const PRESENT_HOUR = 13;

export function setStage(server: DevServer, now: Moment): Stage {
  const day = (daysAgo: number): Day => addDays(dayOf(now), -daysAgo);
  const minutesGone = (Date.parse(now) - Date.parse(startOfDay(day(0)))) / 60_000;
  const minutesAnHour = Math.min(60, minutesGone / (PRESENT_HOUR - OPENING_HOUR + 1));
  const moment = (daysAgo: number, hour: number): Moment =>
    daysAgo === 0
      ? addMinutes(now, (Math.max(hour, OPENING_HOUR) - PRESENT_HOUR) * minutesAnHour)
      : addMinutes(startOfDay(day(daysAgo)), Math.round(hour * 60));
  return {
    server,
    now,
    random: seededRandom(560_011),
    cast: [],
    day,
    moment,
    moveTo: (daysAgo, hour) => server.clock.set(moment(daysAgo, hour)),
  };
}

export function nth<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('The demo expected a record that is not there.');
  return item;
}

export function gstinOf(stateCode: string, pan: string): string {
  const candidates = Array.from({ length: 36 }, (_, check) => `${stateCode}${pan}1Z${check.toString(36)}`);
  return nth(candidates.filter(hasRightCheckCharacter), 0).toUpperCase();
}

export async function openFirm(stage: Stage, founder: Person, firm: Firm): Promise<Person> {
  stage.moveTo(firm.age, OPENING_HOUR);
  const { id } = await founder.call(businessApi.createBusiness, { ...firm.identity, stateCode: '29' });
  const owner = founder.in(id);
  await owner.call(businessApi.installApp, { appKey: 'gst_invoicing' });
  await owner.call(businessApi.updateBusiness, { fssai: firm.fssai, tradeFeatures: firm.tradeFeatures });
  await owner.call(invoiceSettingsApi.updateInvoiceSettings, firm.invoicing);
  return owner;
}

export async function hire(
  { server, cast }: Stage,
  owner: Person,
  member: { email: string; name: string; role: Role },
): Promise<Person> {
  const { businessId } = await owner.call(memberApi.inviteMember, member);
  const person = (await signIn(server.url, member.email)).in(businessId);
  await person.call(accountApi.updateAccount, { name: member.name });
  cast.push(person);
  return person;
}

/** Adds a customer who holds containers and has paid their deposit. Gives the customer's id. */
export async function addHolder(
  owner: Person,
  { street, ...party }: { name: string; street: string; phone: string },
  { id: containerId, deposit }: Container,
  count: number,
): Promise<string> {
  const { id } = await owner.call(customerApi.createCustomer, {
    ...party,
    stateCode: '29',
    address: `${street}, Bengaluru`,
  });
  await owner.call(containerApi.setHolding, { id, containerId, count });
  await owner.call(containerApi.recordDeposit, {
    id,
    containerId,
    direction: 'taken',
    amount: count * deposit,
    method: 'bank',
  });
  return id;
}

export async function takeCash(receiver: Person, { user: { id } }: Person): Promise<void> {
  const { held } = await receiver.call(cashApi.getCashHolder, { id });
  if (held > 0) await receiver.call(cashApi.receiveCash, { id, expected: held, counted: held });
}
