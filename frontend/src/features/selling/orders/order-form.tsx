// The order form, for a new order and for a draft. The customer moves to the header to leave the screen to the products.
import type { Order } from '@pedhi/core/api/selling/orders';
import { formatRupees } from '@pedhi/core/rules/money';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/src/components/button';
import { FormScreen } from '@/src/components/form/form-screen';
import type { Versioned } from '@/src/components/form/use-editing';
import { CustomerField, CustomerPicker } from '@/src/features/catalogue/customers/customer-field';
import { space } from '@/src/theme/tokens';
import { LinePicker } from './line-picker';
import { OrderTotal } from './order-total';
import { useColleaguesLines } from './use-colleagues-lines';
import { type OrderSheet, type OrderValues, type SheetStart, useOrderSheet } from './use-order-sheet';

interface OrderFormProps {
  title: string;
  start: SheetStart;
  startsTyped?: boolean;
  /** Something to know about the lines that it starts with. */
  remark?: string;
  fixedCustomer?: boolean;
  editing?: Order & Versioned;
  onSave: (values: OrderValues, sheet: OrderSheet, version?: number) => Promise<void>;
}

export function OrderForm({
  title,
  start,
  startsTyped,
  remark,
  fixedCustomer,
  editing,
  onSave,
}: OrderFormProps): ReactElement {
  const { t } = useTranslation('orders');
  const sheet = useOrderSheet(start);
  const takeLines = useColleaguesLines(sheet);
  const [changing, setChanging] = useState(false);
  const { form, customer, terms, lastLines } = sheet;
  const owed = customer ? customer.balance + (customer.deliveredUnbilled ?? 0) : 0;
  const leftOut = start.repeat && terms ? terms.lastLines.length - lastLines.length : 0;
  return (
    <FormScreen
      title={title}
      subtitle={
        customer && owed > 0
          ? t('customerOwes', { name: customer.name, amount: formatRupees(owed) })
          : customer?.name
      }
      action={
        customer &&
        !fixedCustomer && (
          <IconButton icon="people-outline" label={t('changeCustomer')} onPress={() => setChanging(true)} />
        )
      }
      scroll={false}
      form={form}
      startsTyped={startsTyped}
      footer={(saveButton) => <OrderTotal sheet={sheet} saveButton={saveButton} />}
      submitLabel={t('save')}
      editing={editing}
      onChangedMeanwhile={takeLines}
      onSubmit={(values, version) => onSave(values, sheet, version)}
    >
      {!customer && !fixedCustomer && (
        <View style={styles.customer}>
          <CustomerField name="customerId" />
        </View>
      )}
      <LinePicker
        sheet={sheet}
        startsFilled={!!start.repeat || !!start.lines}
        remark={leftOut > 0 ? t('leftOut', { count: leftOut }) : remark}
      />
      {changing && (
        <CustomerPicker
          onPick={({ id }) => form.setValue('customerId', id)}
          onClose={() => setChanging(false)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ customer: { paddingBottom: space.sm } });
