// Every row of a file with what it would do, before anything is saved.
import { type PreviewRow, ROW_STATUSES } from '@pedhi/core/api/import-preview';
import type { ImportKind } from '@pedhi/core/api/office/imports';
import { groupDigits } from '@pedhi/core/rules/money';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/src/components/chips';
import { localList, PagedList } from '@/src/components/paged-list';
import { SearchBox, useSearch } from '@/src/components/search-box';
import { hasNamesake, PreviewListRow } from './preview-row';
import { PreviewSummary, type SummaryProps } from './preview-summary';
import { RowDialog } from './row-dialog';

const FILTERS = ['all', 'noted', ...ROW_STATUSES] as const;
type Filter = (typeof FILTERS)[number];

/** A list this short is all in sight. */
const FEWEST_TO_SEARCH = 10;

const isNoted = (row: PreviewRow): boolean =>
  row.status !== 'left_out' && row.status !== 'error' && (!!row.notes || hasNamesake(row));

/** Among all rows, those with errors come first, and then those that are worth a look. */
function byFilter(rows: PreviewRow[]): Record<Filter, PreviewRow[]> {
  const having = (wanted: PreviewRow['status']): PreviewRow[] =>
    rows.filter(({ status }) => status === wanted);
  const error = having('error');
  const noted = rows.filter(isNoted);
  return {
    all: error.concat(
      noted,
      rows.filter((row) => row.status !== 'error' && !isNoted(row)),
    ),
    noted,
    error,
    new: having('new'),
    changed: having('changed'),
    same: having('same'),
    left_out: having('left_out'),
  };
}

function matching(rows: PreviewRow[], q: string | undefined): PreviewRow[] {
  const wanted = q?.toLowerCase();
  if (!wanted) return rows;
  return rows.filter(
    ({ row, values }) => String(row) === wanted || values.join(' ').toLowerCase().includes(wanted),
  );
}

export function RowsPreview({ kind, ...summary }: SummaryProps & { kind: ImportKind }): ReactElement {
  const { t } = useTranslation(['importPreview', 'common']);
  const { preview } = summary;
  const search = useSearch();
  const [chosenFilter, setFilter] = useState<Filter>('all');
  const [open, setOpen] = useState<PreviewRow>();
  const groups = useMemo(() => byFilter(preview.rows), [preview.rows]);
  const filters = FILTERS.filter((each) => each === 'all' || groups[each].length > 0);
  const filter = filters.includes(chosenFilter) ? chosenFilter : 'all';
  const rows = useMemo(() => matching(groups[filter], search.q), [groups, filter, search.q]);
  const isMixed = filters.some((each) => groups[each].length < preview.rows.length);

  return (
    <>
      <PagedList
        typedInto
        list={localList(rows)}
        keyOf={({ row }) => String(row)}
        filtered
        empty={{ icon: 'list', title: t('common:nothingYet') }}
        header={
          <>
            <PreviewSummary {...summary} wrongRows={groups.error.length} notedRows={groups.noted.length} />
            {preview.rows.length >= FEWEST_TO_SEARCH && (
              <SearchBox search={search} placeholder={t('searchRows')} />
            )}
            {isMixed && (
              <Chips
                label={t('show')}
                options={filters.map((value) => ({
                  value,
                  label: `${t(`status.${value}`)} ${groupDigits(groups[value].length)}`,
                }))}
                value={filter}
                onChange={setFilter}
              />
            )}
          </>
        }
        renderRow={(row) => <PreviewListRow preview={preview} row={row} onPress={() => setOpen(row)} />}
      />
      {open && <RowDialog {...summary} kind={kind} row={open} onClose={() => setOpen(undefined)} />}
    </>
  );
}
