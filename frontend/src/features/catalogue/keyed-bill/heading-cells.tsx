// The party, the date and the like of a keyed bill, each with the key that changes it.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyCap } from '@/src/components/keys';
import { Column, Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { radius, space } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import type { Fields } from './fields';
import type { Cursor, KeyedBill } from './typing';

export const PARTY_KEY = 'F4';

interface CellProps {
  label: string;
  shortcut?: string;
  shown: string | undefined;
  /** Takes the place of what is shown. */
  problem: string | false | undefined;
  lit: boolean;
  onPress: () => void;
}

function Cell({ label, shortcut, shown = '—', problem, lit, onPress }: CellProps): ReactElement {
  const { card, cardEdge, tones } = useTheme();
  return (
    <Touchable
      aria-label={`${label}: ${problem || shown}`}
      onPress={onPress}
      style={[styles.cell, { backgroundColor: lit ? tones.accent.wash : card, borderColor: cardEdge }]}
    >
      <Column gap="none" grow>
        <Text type="label" ink="secondary">
          {label}
        </Text>
        <Text type="value" ink={problem ? 'danger' : 'main'} numberOfLines={2}>
          {problem || shown}
        </Text>
      </Column>
      {!!shortcut && <KeyCap name={shortcut} />}
    </Touchable>
  );
}

interface HeadingProps {
  bill: KeyedBill;
  fields: Fields;
  partyLabel: string;
  onOpen: (cursor: Cursor) => void;
}

export function HeadingCells({
  bill: { party, heading, cursor },
  fields,
  partyLabel,
  onOpen,
}: HeadingProps): ReactElement {
  const { t } = useTranslation('keyedBill');
  return (
    <Row align="stretch">
      <Cell
        label={partyLabel}
        shortcut={PARTY_KEY}
        shown={party.chosen?.name}
        problem={party.trouble && `${party.typed} · ${t(`trouble.${party.trouble}`)}`}
        lit={cursor.at === 'party'}
        onPress={() => onOpen({ at: 'party' })}
      />
      {fields.heading.map(({ name, label, shortcut, show }) => (
        <Cell
          key={name}
          label={label}
          shortcut={shortcut}
          shown={show(heading[name])}
          problem={
            heading[name] &&
            show(heading[name]) === undefined &&
            t('unreadCell', { label, typed: heading[name] })
          }
          lit={cursor.at === 'heading' && cursor.name === name}
          onPress={() => onOpen({ at: 'heading', name })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
});
