// A statement as plain text, for a chat app.
import { containerApi } from '@pedhi/core/api/field/containers';
import { ledgerApi, type Statement } from '@pedhi/core/api/billing/ledger';
import { dayOf } from '@pedhi/core/rules/calendar';
import { formatRupees } from '@pedhi/core/rules/money';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useMember } from '@/src/auth/use-session';
import { useCountsContainers } from '@/src/components/use-counts-containers';
import { today, useFormat } from '@/src/i18n/use-format';
import { useBalanceWords } from './balance-words';
import { signedRupees, useLineName } from './statement-rows';

/** Chat apps cut long messages short, so earlier entries are carried as one figure. */
const MOST_LINES = 50;

export function useStatementText(customerId: string): (statement: Statement) => string {
  const { t } = useTranslation('ledger');
  const { business } = useMember();
  const format = useFormat();
  const lineName = useLineName();
  const balanceWords = useBalanceWords();
  const holder = useRead(containerApi.getHolder, { id: customerId }, { enabled: useCountsContainers() }).data;
  const unbilled = useRead(ledgerApi.getStanding, { id: customerId }).data?.deliveredUnbilled;
  const empties = holder?.holdings.filter(({ held }) => held !== 0) ?? [];
  return ({ customer, from, to, opening, closing, lines }) => {
    const leftOut = Math.max(0, lines.length - MOST_LINES);
    const lastLeftOut = lines[leftOut - 1];
    return [
      business.legalName,
      t('text.heading', { name: customer.name }),
      t('range', { from: format.day(from), to: format.day(to) }),
      '',
      `${t('opening')}: ${balanceWords(opening)}`,
      ...(lastLeftOut
        ? [`${t('text.earlier', { count: leftOut })}: ${balanceWords(lastLeftOut.balance)}`]
        : []),
      ...lines
        .slice(leftOut)
        .map(
          (line) =>
            `${format.day(dayOf(line.at), 'short')}: ${lineName(line)} ${signedRupees(line.amount)} = ${balanceWords(line.balance)}`,
        ),
      '',
      `${t('closing')}: ${balanceWords(closing)}`,
      ...(unbilled && to >= today() ? [`${t('unbilled')}: ${formatRupees(unbilled)}`] : []),
      ...empties.map(({ name, held }) => t('text.holding', { name, held })),
    ].join('\n');
  };
}
