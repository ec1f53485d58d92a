// A statement as plain text, for a chat app.
import type { Statement } from '@pedhi/core/api/ledger';
import { dayOf } from '@pedhi/core/rules/calendar';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { useFormat } from '@/src/i18n/use-format';
import { useBalanceWords } from './balance-words';
import { signedRupees, useLineName } from './statement-rows';

/** Chat apps cut long messages short, so earlier entries are carried as one figure. */
const MOST_LINES = 50;

export function useStatementText(): (statement: Statement) => string {
  const { t } = useTranslation('ledger');
  const { business } = useMember();
  const format = useFormat();
  const lineName = useLineName();
  const balanceWords = useBalanceWords();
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
    ].join('\n');
  };
}
