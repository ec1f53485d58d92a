// Each salesperson's targets for a month, to read and to set.
import { type Target, targetApi } from '@pedhi/core/api/office/targets';
import { addMonths, type Month, monthOf } from '@pedhi/core/rules/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Stepper } from '@/src/components/day-picker';
import { FormDialog } from '@/src/components/form/form-dialog';
import { MoneyField } from '@/src/components/form/number-fields';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Beside } from '@/src/components/layout';
import { Empty, Loaded } from '@/src/components/read-states';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { today, useFormat } from '@/src/i18n/use-format';
import { TargetBars } from './targets-card';

function TargetDialog({
  month,
  target,
  onClose,
}: {
  month: Month;
  target: Target;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['targets', 'common']);
  const format = useFormat();
  const write = useWrite();
  const form = useSchemaForm(targetApi.setTarget.input, { ...target, month });
  return (
    <FormDialog
      title={target.name}
      message={t('forMonth', { month: format.month(month) })}
      confirmLabel={t('common:save')}
      form={form}
      editing={target}
      onSubmit={(values, version) => write(targetApi.setTarget, { ...values, version })}
      onClose={onClose}
    >
      <MoneyField name="sales" label={t('sales')} hint={t('salesHint')} blank={0} autoFocus />
      <MoneyField name="collections" label={t('collections')} hint={t('collectionsHint')} blank={0} />
    </FormDialog>
  );
}

export function TargetsScreen(): ReactElement {
  const { t } = useTranslation('targets');
  const format = useFormat();
  const [month, setMonth] = useState(() => monthOf(today()));
  const [setting, setSetting] = useState<Target>();
  const read = useRead(targetApi.listTargets, { month, everyone: true });
  return (
    <Screen title={t('title')} onRefresh={read.refresh}>
      <Stepper onStep={(by) => setMonth(addMonths(month, by))}>
        <Text type="button" align="center">
          {format.month(month)}
        </Text>
      </Stepper>
      <Loaded read={read}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty icon="flag" title={t('none')} hint={t('noneHint')} />
          ) : (
            items.map((target) => (
              <Card key={target.userId} gap="sm">
                <Beside
                  align="center"
                  end={
                    <Button
                      compact
                      kind="second"
                      label={t('set')}
                      spokenLabel={t('setFor', { name: target.name })}
                      onPress={() => setSetting(target)}
                    />
                  }
                >
                  <Text type="strong">{target.name}</Text>
                </Beside>
                <TargetBars target={target} />
              </Card>
            ))
          )
        }
      </Loaded>
      {setting && <TargetDialog month={month} target={setting} onClose={() => setSetting(undefined)} />}
    </Screen>
  );
}
