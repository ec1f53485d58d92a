// What one customer holds, and their deposits. It shows only where containers are counted.
import { containerApi, type Holding } from '@pedhi/core/api/field/containers';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Section } from '@/src/components/card';
import { Text } from '@/src/components/text';
import { Tile, Tiles } from '@/src/components/tile';
import { useCountsContainers } from '@/src/components/use-counts-containers';
import { useDepositText } from './use-containers';

export function HoldingTiles({ holdings }: { holdings: Holding[] }): ReactElement {
  const { t } = useTranslation('containers');
  const depositText = useDepositText();
  if (holdings.length === 0) return <Text ink="secondary">{t('holdsNone')}</Text>;
  return (
    <Tiles>
      {holdings.map(({ containerId, name, held, deposit }) => (
        <Tile
          key={containerId}
          label={name}
          value={t('holds', { held: formatQuantity(held) })}
          caption={depositText(deposit)}
        />
      ))}
    </Tiles>
  );
}

export function HoldingsCard({ customerId }: { customerId: string }): ReactElement | null {
  const { t } = useTranslation('containers');
  const can = useCan();
  const enabled = useCountsContainers();
  const { data } = useRead(containerApi.getHolder, { id: customerId }, { enabled });
  if (!enabled || !data) return null;
  return (
    <Section
      title={t('title')}
      action={
        can(containerApi.setHolding) && (
          <Button
            compact
            kind="quiet"
            label={t('manage')}
            spokenLabel={t('manageSpoken')}
            onPress={() => router.push(`/holding/${customerId}`)}
          />
        )
      }
    >
      <HoldingTiles holdings={data.holdings} />
    </Section>
  );
}
