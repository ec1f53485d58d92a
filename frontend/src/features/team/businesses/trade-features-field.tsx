// Switches for the ways of working that only some trades need.
import { TRADE_FEATURES, type TradeFeature } from '@pedhi/core/api/team/businesses';
import { ANY_APP, type AppKey, DISTRIBUTION, GOODS_APPS, hasApp } from '@pedhi/core/rules/apps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { Card, Section } from '@/src/components/card';
import { Switch } from '@/src/components/form/choice-fields';
import { useField } from '@/src/components/form/field';

const NEEDS: Record<TradeFeature, readonly AppKey[]> = {
  packs: GOODS_APPS,
  godowns: GOODS_APPS,
  batches: GOODS_APPS,
  customer_prices: GOODS_APPS,
  schemes: GOODS_APPS,
  credit_limits: GOODS_APPS,
  containers: DISTRIBUTION,
  standing_orders: DISTRIBUTION,
  link_orders: DISTRIBUTION,
  buying: ANY_APP,
};

export function TradeFeaturesField(): ReactElement | null {
  const { t } = useTranslation('businesses');
  const { apps } = useMember().business;
  const { value, setValue } = useField<TradeFeature[]>('tradeFeatures');
  const isOn = (feature: TradeFeature): boolean => !!value?.includes(feature);
  const offered = TRADE_FEATURES.filter((feature) => hasApp(apps, NEEDS[feature]));
  if (offered.length === 0) return null;
  return (
    <Section title={t('tradeFeatures')}>
      <Card>
        {offered.map((feature) => (
          <Switch
            key={feature}
            label={t(`feature.${feature}`)}
            hint={t(`feature.${feature}.hint`)}
            value={isOn(feature)}
            onChange={(on) =>
              setValue(TRADE_FEATURES.filter((other) => (other === feature ? on : isOn(other))))
            }
          />
        ))}
      </Card>
    </Section>
  );
}
