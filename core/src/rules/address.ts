// An address with its town and PIN code.

export interface Addressed {
  address: string;
  town?: string | null;
  pincode?: string | null;
}

/** The town and PIN code are added only where the address does not already end with them. */
export function fullAddress({ address, town, pincode }: Addressed): string {
  const lacksPin = pincode && !address.includes(pincode);
  const ending = address.toLowerCase().replace(/[\s\d,.-]+$/, '');
  const lacksTown = town && !ending.endsWith(town.toLowerCase().replace(/[\s\d,.-]+$/, ''));
  const withTown = [address, lacksTown && town].filter(Boolean).join(', ');
  return [withTown, lacksPin && pincode].filter(Boolean).join(' ');
}
