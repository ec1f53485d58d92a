// The business's godowns and vans, and the field that chooses one.
import { godownApi, type Place } from '@pedhi/core/api/catalogue/godowns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useCan, useMember } from '@/src/auth/use-session';
import type { Option } from '@/src/components/chips';
import { ChoiceField } from '@/src/components/form/choice-fields';
import type { FieldProps } from '@/src/components/form/field';
import { SelectField } from '@/src/components/form/picker-fields';

const MOST_CHIPS = 5;

/** The name that the server gives a first godown is shown in the user's language. */
export function usePlaceName(): (name: string) => string {
  const { t } = useTranslation('stock');
  return (name) => (name === 'Main godown' ? t('mainGodown') : name);
}

/** The open places, the main godown first. Empty for a business that has no choice of place. */
export function usePlaces(): Place[] {
  const enabled = useMember().business.tradeFeatures.includes('godowns');
  const readable = useCan()(godownApi.listPlaces);
  const placeName = usePlaceName();
  const { items = [] } = useRead(godownApi.listPlaces, {}, { enabled: enabled && readable }).data ?? {};
  const open = items.filter(({ archived }) => !archived);
  return enabled && open.length > 1 ? open.map((place) => ({ ...place, name: placeName(place.name) })) : [];
}

/** Shows nothing where there is only one place. The main godown's id is the business's. `none` names the choice of no place. */
export function PlaceField({
  none,
  kind,
  ...field
}: FieldProps & { none?: string; kind?: Place['kind'] }): ReactElement | null {
  const places = usePlaces().filter((place) => !kind || place.kind === kind);
  if (places.length === 0) return null;
  const options: Option<string | null>[] = [
    ...(none ? [{ value: null, label: none }] : []),
    ...places.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const Chooser = options.length > MOST_CHIPS ? SelectField : ChoiceField;
  return <Chooser {...field} options={options} />;
}
