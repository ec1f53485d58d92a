// The one search box: customers, suppliers, products and documents.
import { type FoundKind, type FoundRecord, searchApi } from '@pedhi/core/api/office/search';
import { formatRupees } from '@pedhi/core/rules/money';
import { formatPhone } from '@pedhi/core/rules/phone';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi, useFailureText } from '@/src/api/use-api';
import { Dialog } from '@/src/components/dialog';
import { Icon, type IconName } from '@/src/components/icon';
import { InputBox } from '@/src/components/input-box';
import { KeyHints, useOnComputer } from '@/src/components/keys';
import { Column } from '@/src/components/layout';
import { Notice } from '@/src/components/notice';
import { ARROW_STEPS, type SuggestionRow, Suggestions, useSuggestions } from '@/src/components/suggestions';
import { Text } from '@/src/components/text';
import { useLatest } from '@/src/components/use-latest';
import { useFormat } from '@/src/i18n/use-format';

/** Each kind's icon, and the first part of its screen's address. */
const KINDS = {
  customer: ['people', 'customer'],
  supplier: ['business', 'supplier'],
  product: ['cube', 'product'],
  invoice: ['receipt', 'invoice'],
  debit_note: ['arrow-redo', 'invoice'],
  order: ['cart', 'order'],
  credit_note: ['arrow-undo', 'credit-note'],
  payment: ['wallet', 'payment'],
  purchase_bill: ['bag-handle', 'purchase-bill'],
  purchase_order: ['clipboard', 'purchase-order'],
  goods_receipt: ['download', 'goods-receipt'],
  supplier_note: ['document-text', 'supplier-note'],
  claim: ['ribbon', 'claim'],
  expense: ['cash', 'expense'],
  outlet_return: ['arrow-undo', 'outlet-return'],
  shipment: ['paper-plane', 'shipment'],
} as const satisfies Record<FoundKind, [IconName, string]>;

interface SearchProps {
  onClose: () => void;
  /** Other keys worth knowing, shown while the box is empty. */
  shortcuts?: [key: string, does: string][];
}

export function SearchDialog({ onClose, shortcuts = [] }: SearchProps): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const api = useApi();
  const format = useFormat();
  const failureText = useFailureText();
  const onComputer = useOnComputer();
  const [text, setText] = useState('');
  const [entered, setEntered] = useState(false);
  const found = useSuggestions(
    'everything',
    text,
    async (q) => (await api.call(searchApi.searchEverything, { q })).items,
  );

  const open = useLatest(({ kind, id }: FoundRecord) => {
    onClose();
    router.push(`/${KINDS[kind][1]}/${id}`);
  });
  // Enter may be pressed, as by a barcode reader, before the results have come.
  const wanted = entered ? found.items[found.lit] : undefined;
  useEffect(() => wanted && open(wanted), [wanted, open]);

  function rowOf({ kind, title, detail, day, amount, closed }: FoundRecord): SuggestionRow {
    const isParty = kind === 'customer' || kind === 'supplier';
    const parts = [
      t(`kind.${kind}`),
      detail && isParty ? formatPhone(detail) : detail,
      day && format.day(day),
      closed && t(isParty ? 'archived' : 'cancelled'),
    ];
    return {
      title,
      icon: KINDS[kind][0],
      detail: parts.filter(Boolean).join(' · '),
      amount: amount === null ? undefined : formatRupees(amount),
    };
  }

  const footer = onComputer && (
    <KeyHints
      hints={
        text
          ? [
              ['↑ ↓', t('choose')],
              ['Enter', t('open')],
              ['Esc', t('common:close')],
            ]
          : shortcuts
      }
    />
  );
  return (
    <Dialog title={t('title')} scroll={false} footer={footer} onClose={onClose}>
      <Column grow>
        <InputBox
          autoFocus
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={200}
          label={t('title')}
          placeholder={t('placeholder')}
          before={<Icon name="search" size={18} ink="faint" />}
          onChangeText={(typed) => {
            setText(typed.trim());
            setEntered(false);
          }}
          onKeyPress={(event) => {
            const { key } = event.nativeEvent;
            const step = ARROW_STEPS[key];
            if (step) found.move(step);
            else if (key === 'Enter' && onComputer) setEntered(true);
            else return;
            event.preventDefault();
          }}
        />
        {!text && <Text ink="secondary">{t('hint')}</Text>}
        {found.failure && <Notice tone="danger" message={failureText(found.failure)} />}
        {found.isCurrent && found.items.length === 0 && (
          <Notice title={t('common:noMatch')} message={t('hint')} />
        )}
        <Suggestions items={found.items} lit={onComputer ? found.lit : -1} rowOf={rowOf} onPick={open} />
      </Column>
    </Dialog>
  );
}
