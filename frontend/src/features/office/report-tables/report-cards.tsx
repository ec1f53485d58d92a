// A report on a phone: its totals, then a card for each row.
import type { ReportColumn, ReportRow, ReportSummary } from '@pedhi/core/api/office/report-tables';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { Card } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { Column, Divider } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { cellText, holdsFigures } from '@/src/components/table/columns';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';
import { openLink } from './links';

export function TotalsCard({ columns, main, totals }: ReportSummary): ReactElement | null {
  const added = columns.flatMap(({ key, heading }) => {
    const total = totals[key];
    return total === undefined ? [] : { key, heading, value: formatRupees(total), total };
  });
  const lead = added.find(({ key }) => key === main) ?? added[0];
  if (!lead) return null;
  const others = added.filter((each) => each !== lead && each.total !== 0);
  return (
    <Card lead gap="sm">
      <Column gap="none" role="group" aria-label={lead.heading}>
        <Text type="label" ink="accent">
          {lead.heading}
        </Text>
        <Text type={lead.value.length > LONGEST_DISPLAY ? 'figure' : 'display'} maxFontSizeMultiplier={1.1}>
          {lead.value}
        </Text>
      </Column>
      {others.length > 0 && <Divider />}
      {others.map(({ key, heading, value }) => (
        <Fact key={key} label={heading} value={value} />
      ))}
    </Card>
  );
}

/** A longer total, from ten crore up, is set smaller so that it stays on one line. */
const LONGEST_DISPLAY = 15;

/** Columns that a card's amount already covers, or that a phone has no room for. */
const LEFT_OFF_CARDS = ['roundOff', 'unit', 'against'];

export function RowCard({
  row: { cells, opens },
  summary: { columns, main },
}: {
  row: ReportRow;
  summary: ReportSummary;
}): ReactElement {
  const format = useFormat();
  function textOf(column: ReportColumn): string {
    const text = cellText(column, cells[column.key], format);
    return column.key === 'qty' && cells.unit ? `${text} ${cells.unit}` : text;
  }
  const filled = columns.filter(
    ({ key }) => !LEFT_OFF_CARDS.includes(key) && cells[key] !== null && cells[key] !== '',
  );
  const title = filled.find(({ key }) => key === 'name') ?? filled[0];
  const figures = filled.filter(
    (column) => holdsFigures(column) && (column.key === main || cells[column.key] !== 0),
  );
  const amount = figures.find(({ key }) => key === main) ?? figures.at(-1);
  const words = filled.filter((column) => column !== title && !holdsFigures(column)).map(textOf);
  // A figure that only repeats the amount, such as the money in of a receipt, names it.
  const naming = amount?.key === main ? figures.find(({ key }) => /^money(In|Out)$/.test(key)) : amount;
  const others = figures.filter((column) => column !== amount && column !== naming);
  return (
    <ListRow
      title={title ? textOf(title) : ''}
      subtitle={words.join(' · ')}
      amount={amount && textOf(amount)}
      amountCaption={naming?.heading}
      badges={
        others.length > 0 &&
        others.map((column) => (
          <Text key={column.key} type="caption" ink="secondary">
            {`${column.heading} ${textOf(column)}`}
          </Text>
        ))
      }
      onPress={opens && (() => openLink(opens))}
    />
  );
}
