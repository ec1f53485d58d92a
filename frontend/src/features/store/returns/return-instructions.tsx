// Accepting a request: telling the customer how to send the goods back.
import { returnApi, type ReturnDetail } from '@pedhi/core/api/store/returns';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { FormDialog } from '@/src/components/form/form-dialog';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';

export function AcceptDialog({
  request,
  onClose,
}: {
  request: ReturnDetail;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('returns');
  const format = useFormat();
  const write = useWrite();
  const { business } = useMember();
  const address = `${business.legalName}, ${business.address}, ${format.state(business.stateCode)}`;
  const form = useSchemaForm(returnApi.acceptReturn.input, {
    id: request.id,
    instructions: request.instructions ?? t('usualInstructions', { number: request.orderNumber, address }),
  });
  return (
    <FormDialog
      title={t('accept.title')}
      message={t('accept.message')}
      confirmLabel={t('accept.confirm')}
      form={form}
      onSubmit={(values) => write(returnApi.acceptReturn, values)}
      onClose={onClose}
    >
      <TextField name="instructions" label={t('instructions')} multiline />
    </FormDialog>
  );
}

export function Instructions({ request }: { request: ReturnDetail }): ReactElement | null {
  const { t } = useTranslation('returns');
  const format = useFormat();
  const [changing, setChanging] = useState(false);
  if (!request.acceptedAt) return null;
  return (
    <Section title={t('instructions')}>
      <Card gap="sm">
        <Text selectable>{request.instructions}</Text>
        <Text type="caption" ink="secondary">
          {t('acceptedAt', { time: format.moment(request.acceptedAt) })}
        </Text>
        <Button compact kind="quiet" label={t('changeInstructions')} onPress={() => setChanging(true)} />
      </Card>
      {changing && <AcceptDialog request={request} onClose={() => setChanging(false)} />}
    </Section>
  );
}
