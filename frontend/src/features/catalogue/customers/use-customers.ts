// How every screen reads and adds customers: a salesperson from the phone's copy, anyone else from the server.
import { type Customer, customerApi, type NewCustomer } from '@pedhi/core/api/catalogue/customers';
import { ECOMMERCE } from '@pedhi/core/rules/apps';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { type ListRead, type Read, useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useCan, useMember } from '@/src/auth/use-session';
import { type PhoneOutlet, queuedOutlet } from '@/src/sync/queued-outlets';
import { useCopiedOrListed, useCopiedOutlet, useCopiedOutlets, useWorksFromCopy } from '@/src/sync/use-copy';
import { useQueuedWrite } from '@/src/sync/use-queue';

export type KnownCustomer = Customer & Pick<PhoneOutlet, 'pending'>;

export interface CustomerQuery {
  q?: string;
  owing?: boolean;
  guest?: boolean;
  archived?: boolean;
}

const owes = ({ balance, deliveredUnbilled = 0 }: Customer): boolean => balance + deliveredUnbilled > 0;

export function useCustomers(query: CustomerQuery): ListRead<KnownCustomer> {
  const copied = useCopiedOutlets({ q: query.q, where: query.owing ? owes : undefined });
  return useCopiedOrListed(copied, customerApi.listCustomers, query);
}

/** Reads nothing until there is an id. */
export function useCustomer(id: string | null | undefined): Read<KnownCustomer> {
  const fromCopy = useWorksFromCopy();
  const copied = useCopiedOutlet(id);
  const fetched = useRead(customerApi.getCustomer, { id: id ?? '' }, { enabled: !!id && !fromCopy });
  return fromCopy ? copied : fetched;
}

/** A salesperson's new outlet is queued. `replaces` is the refused queue entry that it mends. */
export function useAddCustomer(): (fields: NewCustomer, replaces?: string) => Promise<KnownCustomer> {
  const { t } = useTranslation('customers');
  const { business } = useMember();
  const fromCopy = useWorksFromCopy();
  const write = useWrite();
  const queue = useQueuedWrite();
  return async (fields, replaces) => {
    if (!fromCopy && !replaces) return write(customerApi.createCustomer, fields);
    const input = { ...fields, id: fields.id ?? randomUUID() };
    const note = {
      title: t('newOutlet'),
      subtitle: input.name,
      details: [input.phone, input.address, input.gstin].filter(Boolean).join('\n'),
      creates: input.id,
      mendHref: '/customer/new',
      replaces,
    };
    return (
      (await queue(customerApi.createCustomer, input, note)) ??
      queuedOutlet({ input, businessId: business.id, state: 'waiting' })
    );
  };
}

/** Whether to offer the store's guests, who are left out of lists until asked for. */
export function useSeesShoppers(): boolean {
  return useCan()({ access: 'customers.manage', apps: ECOMMERCE });
}
