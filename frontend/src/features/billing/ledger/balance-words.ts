// Which way a balance runs, in words as well as colour.
import { formatRupees } from '@pedhi/core/rules/money';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/src/theme/tokens';

type Side = 'due' | 'advance' | 'settled';

export const SIDE_TONES: Record<Side, Tone> = { due: 'warning', advance: 'accent', settled: 'neutral' };

export function sideOf(balance: number): Side {
  return balance === 0 ? 'settled' : balance > 0 ? 'due' : 'advance';
}

/** "₹500 due", "₹120 advance" or "₹0". */
export function useBalanceWords(): (balance: number) => string {
  const { t } = useTranslation('ledger');
  return (balance) =>
    balance === 0 ? formatRupees(0) : `${formatRupees(Math.abs(balance))} ${t(`side.${sideOf(balance)}`)}`;
}

/** Where an account will stand when its delivered goods are billed: "₹9,000 due once billed". */
export function useOnceBilledWords(): (balance: number, deliveredUnbilled: number) => string {
  const { t } = useTranslation('ledger');
  return (balance, deliveredUnbilled) => {
    const owed = balance + deliveredUnbilled;
    return t(`unbilled.${sideOf(owed)}`, { amount: formatRupees(Math.abs(owed)) });
  };
}
