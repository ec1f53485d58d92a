// How every screen reads and adds customers.
import { type Customer, customerApi, type NewCustomer } from '@pedhi/core/api/customers';
import type { InputOf } from '@pedhi/core/api/endpoint';
import { ECOMMERCE } from '@pedhi/core/rules/apps';
import { type ListRead, type Read, useList, useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useCan } from '@/src/auth/use-session';

export type CustomerQuery = InputOf<typeof customerApi.listCustomers>;

export function useCustomers(query: CustomerQuery): ListRead<Customer> {
  return useList(customerApi.listCustomers, query);
}

/** Reads nothing until there is an id. */
export function useCustomer(id: string | null | undefined): Read<Customer> {
  return useRead(customerApi.getCustomer, { id: id ?? '' }, { enabled: !!id });
}

export function useAddCustomer(): (fields: NewCustomer) => Promise<Customer> {
  const write = useWrite();
  return (fields) => write(customerApi.createCustomer, fields);
}

/** Whether to offer the store's guests, who are left out of lists until asked for. */
export function useSeesShoppers(): boolean {
  return useCan()({ access: 'customers.manage', apps: ECOMMERCE });
}
