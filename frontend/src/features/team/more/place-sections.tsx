// Places of the app as rows, under the headings of their groups.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/src/components/card';
import { RestLater } from '@/src/components/later';
import { ListRow } from '@/src/components/list-row';
import type { Destination } from '@/src/navigation/destinations';
import type { Tone } from '@/src/theme/tokens';

const TONES: Record<Destination['group'], Tone> = {
  sales: 'accent',
  money: 'info',
  catalogue: 'warning',
  store: 'violet',
  business: 'neutral',
};

const ROWS_IN_SIGHT = 8;

export function PlaceSections({ places }: { places: Destination[] }): ReactElement {
  const { t } = useTranslation('navigation');
  const sections = [...new Set(places.map(({ group }) => group))].map((group) => (
    <Section key={group} title={t(`group.${group}`)}>
      {places
        .filter((place) => place.group === group)
        .map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={TONES[group]}
            title={t(name)}
            subtitle={t(`${name}.hint`)}
            onPress={() => router.push(`/${name}`)}
          />
        ))}
    </Section>
  ));
  const inSight = new Set(places.slice(0, ROWS_IN_SIGHT).map(({ group }) => group)).size;
  return <RestLater inSight={inSight}>{sections}</RestLater>;
}
