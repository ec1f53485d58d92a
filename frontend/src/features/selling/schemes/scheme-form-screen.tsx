// Adds or edits a scheme.
import { newScheme, type Scheme, schemeApi } from '@pedhi/core/api/selling/schemes';
import { ECOMMERCE, hasApp } from '@pedhi/core/rules/apps';
import { daysOfMonth, monthOf } from '@pedhi/core/rules/calendar';
import { SCHEME_KINDS, type SchemeKind } from '@pedhi/core/rules/schemes';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Card } from '@/src/components/card';
import { Chips } from '@/src/components/chips';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { SwitchField } from '@/src/components/form/choice-fields';
import { Field } from '@/src/components/form/field';
import { FormScreen } from '@/src/components/form/form-screen';
import { DayField, SelectField } from '@/src/components/form/picker-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { ReadScreen } from '@/src/components/read-states';
import { goBack } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { today } from '@/src/i18n/use-format';
import { asOptions } from './outlet-terms-fields';
import { FreeGoodsFields, GoodsFields, NEW_SLAB, SlabFields } from './scheme-fields';

function SchemeForm({ scheme }: { scheme?: Scheme }): ReactElement {
  const { t } = useTranslation('schemes');
  const write = useWrite();
  const toast = useToast();
  const hasStore = hasApp(useMember().business.apps, ECOMMERCE);
  const groups = asOptions(useRead(schemeApi.listOutletGroups, {}).data);
  const from = today();
  const form = useSchemaForm(
    newScheme,
    // A trade scheme must not reach shoppers unasked, even in a store that is opened later.
    scheme ?? { kind: 'free_goods', from, to: daysOfMonth(monthOf(from)).last, inStore: false, slabs: [] },
  );
  const [kind, groupId] = useWatch({ control: form.control, name: ['kind', 'groupId'] });

  function chooseKind(next: SchemeKind | undefined): void {
    if (next === kind) return;
    form.setValue('slabs', next === 'free_goods' ? [] : [NEW_SLAB]);
    form.setValue('buy', null);
    form.setValue('free', null);
    form.setValue('kind', next, { shouldDirty: true });
  }

  async function remove(id: string): Promise<void> {
    await write(schemeApi.removeScheme, { id });
    goBack();
  }

  return (
    <FormScreen
      title={t(scheme ? 'edit' : 'new')}
      form={form}
      editing={scheme}
      onSubmit={async (fields, version) => {
        await (scheme
          ? write(schemeApi.updateScheme, { ...fields, id: scheme.id, version })
          : write(schemeApi.createScheme, fields));
        toast(t('saved'));
        goBack();
      }}
    >
      <Card>
        <TextField name="name" label={t('name')} />
        <Field label={t('kind')}>
          <Chips
            label={t('kind')}
            options={SCHEME_KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
            value={kind}
            onChange={chooseKind}
          />
        </Field>
        <GoodsFields productName={scheme?.productName} />
        {kind === 'free_goods' ? (
          <FreeGoodsFields giftName={scheme?.gift?.name} />
        ) : (
          <SlabFields key={kind} />
        )}
      </Card>
      <Card>
        <DayField name="from" label={t('from')} />
        <DayField name="to" label={t('to')} />
        {groups.length > 0 && (
          <SelectField
            optional
            name="groupId"
            label={t('onlyGroup')}
            hint={t('onlyGroupHint')}
            options={groups}
          />
        )}
        {hasStore && !groupId && <SwitchField name="inStore" label={t('inStore')} />}
      </Card>
      {scheme && (
        <ConfirmButton
          kind="danger"
          label={t('remove')}
          title={t('removeTitle', { name: scheme.name })}
          message={t('ordersKeep')}
          onPress={() => remove(scheme.id)}
        />
      )}
    </FormScreen>
  );
}

export function SchemeFormScreen({ id }: { id?: string }): ReactElement {
  const { t } = useTranslation('schemes');
  const read = useRead(schemeApi.getScheme, { id: id ?? '' }, { enabled: !!id, current: true });
  return id && !read.data ? <ReadScreen title={t('edit')} read={read} /> : <SchemeForm scheme={read.data} />;
}
