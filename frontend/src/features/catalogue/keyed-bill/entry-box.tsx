// The one box that a whole bill is typed into. It keeps the focus throughout, and its label says what it asks for.
import type { Product } from '@pedhi/core/api/catalogue/products';
import { formatRupees } from '@pedhi/core/rules/money';
import { formatPhone } from '@pedhi/core/rules/phone';
import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, type TextInputKeyPressEvent, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/src/components/icon';
import { InputBox } from '@/src/components/input-box';
import { Column } from '@/src/components/layout';
import { ARROW_STEPS, type SuggestionRow, Suggestions, useSuggestions } from '@/src/components/suggestions';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';
import { radius, space } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import type { Party } from './choosing';
import type { Fields } from './fields';
import { escaped, type KeyedBill, withoutLine, withSelectionMoved } from './typing';
import type { PlannedTyping } from './use-typing';

export interface EntryBoxHandle {
  focus: () => void;
  /** Enters whatever is in the box. */
  flush: () => void;
}

interface EntryBoxProps {
  typing: PlannedTyping;
  fields: Fields;
  partyLabel: string;
  ref: Ref<EntryBoxHandle>;
}

type Offer = { party: Party; product?: undefined } | { product: Product; party?: undefined };

interface Prompt {
  label: string;
  placeholder?: string;
  /** A text that was not understood, whose suggestions show while the box is empty. */
  unsettled?: string;
}

function usePrompt({ cursor, party, lines }: KeyedBill, fields: Fields, partyLabel: string): Prompt {
  const { t } = useTranslation('keyedBill');
  if (cursor.at === 'party')
    return {
      label: partyLabel,
      placeholder: party.chosen?.name ?? t('partyHint'),
      unsettled: party.chosen ? '' : party.typed,
    };
  if (cursor.at === 'heading') {
    const field = fields.heading.find(({ name }) => name === cursor.name);
    return { label: field?.label ?? '', placeholder: field?.hint };
  }
  const line = lines.find(({ key }) => key === cursor.line);
  if (cursor.at === 'product' || !line)
    return {
      label: line ? t('productFor', { typed: line.typed }) : t('product'),
      placeholder: t('productHint'),
      unsettled: line?.typed,
    };
  const { chosen, typed, cells } = line;
  const field = fields.cells.find(({ name }) => name === cursor.name);
  return {
    label: `${field?.label}: ${chosen?.name ?? typed}`,
    placeholder: chosen ? (field?.hint?.({ ...line, chosen }) ?? cells[cursor.name]) : t('unchosenHint'),
  };
}

export function EntryBox({ typing, fields, partyLabel, ref }: EntryBoxProps): ReactElement {
  const { t } = useTranslation('keyedBill');
  const format = useFormat();
  const { solid, fieldEdge } = useTheme();
  const bill = useStore(typing.bill);
  const { at } = bill.cursor;
  const { label, placeholder, unsettled = '' } = usePrompt(bill, fields, partyLabel);
  const input = useRef<TextInput>(null);
  // The box holds its own text, and Enter reads it from here, so that no key waits for a draw.
  const inBox = useRef('');
  const [drawnText, setDrawnText] = useState('');
  const offered = useSuggestions<Offer>(
    at,
    at === 'party' || at === 'product' ? drawnText || unsettled : '',
    async (q) =>
      at === 'party'
        ? (await typing.findParties(q)).map((party) => ({ party }))
        : (await typing.findProducts(q)).map((product) => ({ product })),
  );

  function type(text: string): void {
    inBox.current = text.trim();
    setDrawnText(inBox.current);
  }

  function takeText(): string {
    const text = inBox.current;
    input.current?.clear();
    type('');
    return text;
  }

  function enter(byTab = false): void {
    const isAsSeen = typing.isIdle() && typing.bill.getState() === bill && inBox.current === drawnText;
    void typing.enter({ text: takeText(), byTab, ...(isAsSeen && offered.items[offered.lit]) });
  }

  const edit = (change: (bill: KeyedBill) => Partial<KeyedBill>): void =>
    void typing.inTurn(() => typing.bill.setState(change));

  function press(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as { key: string } & Partial<KeyboardEvent>;
    const step = ARROW_STEPS[key];
    if (isComposing) return;
    if (key === 'Enter') enter();
    // Elsewhere Tab leaves the box, as it does any field.
    else if (key === 'Tab' && !shiftKey && (at === 'cell' || inBox.current || !typing.isIdle())) enter(true);
    else if (key === 'Escape') void (takeText() || edit(escaped));
    else if (step && (inBox.current || offered.items.length > 0)) offered.move(step);
    else if (step) edit((now) => withSelectionMoved(now, step));
    else if (key === 'Delete' && !inBox.current)
      edit((now) => withoutLine(now, 'line' in now.cursor ? now.cursor.line : now.selected));
    else return;
    event.preventDefault();
  }

  useImperativeHandle(ref, () => ({
    focus: () => input.current?.focus(),
    flush: () => void (inBox.current && enter()),
  }));

  const rowOf = ({ party, product }: Offer): SuggestionRow =>
    party
      ? {
          title: party.name,
          detail: [party.phone && formatPhone(party.phone), party.address].filter(Boolean).join(' · '),
        }
      : {
          title: product.name,
          detail: `${product.sku} · ${t('inStock', { qty: format.quantity(product.stock, product.unit) })}`,
          amount: formatRupees(product.price),
        };

  return (
    <Column gap="xs" style={styles.above}>
      <Text type="value" ink="accent" role="status" numberOfLines={1}>
        {label}
      </Text>
      <InputBox
        ref={input}
        autoFocus
        autoComplete="off"
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={200}
        label={label}
        placeholder={placeholder}
        before={<Icon name="barcode-outline" size={18} ink="faint" />}
        onChangeText={type}
        onKeyPress={press}
      />
      {(offered.items.length > 0 || offered.isCurrent) && (
        <View style={[styles.offers, { backgroundColor: solid, borderColor: fieldEdge }]}>
          {offered.items.length === 0 && (
            <Text ink="secondary" style={styles.none}>
              {t('trouble.none')}
            </Text>
          )}
          <Suggestions
            {...offered}
            rowOf={rowOf}
            onPick={(offer) => {
              void typing.enter({ text: takeText(), ...offer });
              input.current?.focus();
            }}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  above: { zIndex: 1 },
  offers: {
    position: 'absolute',
    top: '100%',
    width: '100%',
    maxWidth: 560,
    maxHeight: 390,
    marginTop: space.xs,
    padding: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  none: { padding: space.sm },
});
