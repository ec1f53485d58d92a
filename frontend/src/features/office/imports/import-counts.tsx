// The totals of an import, to compare with the old books.
import { formatRupees, groupDigits } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile, Tiles } from '@/src/components/tile';
import type { ImportOutcome } from './use-import';

export function ImportCounts({ outcome }: { outcome: ImportOutcome }): ReactElement {
  const { t } = useTranslation('imports');
  const { created, updated, unchanged, leftOut } = outcome;
  return (
    <Tiles>
      <Tile
        icon="add-circle"
        tone="accent"
        label={t('created')}
        value={groupDigits(created)}
        caption={leftOut > 0 ? t('leftOut', { shown: groupDigits(leftOut) }) : undefined}
      />
      <Tile
        icon="create"
        label={t('updated')}
        value={groupDigits(updated - unchanged)}
        caption={unchanged > 0 ? t('unchanged', { shown: groupDigits(unchanged) }) : undefined}
      />
      {'openingDues' in outcome && outcome.openingDues + outcome.openingAdvances > 0 && (
        <>
          <Tile
            icon="wallet"
            tone="warning"
            label={t('openingDues')}
            value={formatRupees(outcome.openingDues)}
          />
          <Tile icon="wallet" label={t('openingAdvances')} value={formatRupees(outcome.openingAdvances)} />
        </>
      )}
    </Tiles>
  );
}
