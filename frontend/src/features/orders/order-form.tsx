// The order form, for a new order and for a draft. The customer moves to the header to leave the screen to the products.
import type { Product } from '@pedhi/core/api/products';
import { formatRupees } from '@pedhi/core/rules/money';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/src/components/button';
import { FormScreen } from '@/src/components/form/form-screen';
import { CustomerField, CustomerPicker } from '@/src/features/customers/customer-field';
import { space } from '@/src/theme/tokens';
import { LinePicker } from './line-picker';
import { OrderTotal } from './order-total';
import { type OrderSheet, type OrderValues, useOrderSheet } from './use-order-sheet';

interface OrderFormProps {
  title: string;
  start: Partial<OrderValues>;
  /** The products on the lines of `start`. */
  products: Product[];
  fixedCustomer?: boolean;
  onSave: (values: OrderValues, sheet: OrderSheet) => Promise<void>;
}

export function OrderForm({ title, start, products, fixedCustomer, onSave }: OrderFormProps): ReactElement {
  const { t } = useTranslation('orders');
  const sheet = useOrderSheet(start, products);
  const [changing, setChanging] = useState(false);
  const { form, customer } = sheet;
  return (
    <FormScreen
      title={title}
      subtitle={
        customer && customer.balance > 0
          ? t('customerOwes', { name: customer.name, amount: formatRupees(customer.balance) })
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
      footer={<OrderTotal sheet={sheet} />}
      submitLabel={t('save')}
      onSubmit={(values) => onSave(values, sheet)}
    >
      {!customer && !fixedCustomer && (
        <View style={styles.customer}>
          <CustomerField name="customerId" />
        </View>
      )}
      <LinePicker sheet={sheet} />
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
