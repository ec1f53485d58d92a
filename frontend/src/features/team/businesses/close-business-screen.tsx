// Closing the business for good: first its export, then its name typed out.
import { businessApi, DAYS_UNTIL_ERASED } from '@pedhi/core/api/team/businesses';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/src/api/use-api';
import { useCan, useMember, useSession } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Section } from '@/src/components/card';
import { FormDialog } from '@/src/components/form/form-dialog';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Notice } from '@/src/components/notice';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { ExportEverything } from '@/src/features/office/imports/import-screen';
import { LostScreen } from '@/src/navigation/lost-screen';

function CloseDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('businesses');
  const api = useApi();
  const name = useMember().business.legalName;
  const changeAccess = useSession((session) => session.changeAccess);
  return (
    <FormDialog
      danger
      title={t('close.title', { name })}
      message={t('close.final')}
      confirmLabel={t('close.confirm')}
      form={useSchemaForm(businessApi.closeBusiness.input, { legalName: '' })}
      onSubmit={async (confirmation) => {
        await api.call(businessApi.closeBusiness, confirmation);
        await changeAccess(null);
      }}
      onClose={onClose}
    >
      <TextField
        name="legalName"
        label={t('close.name')}
        hint={t('close.type', { name })}
        autoCorrect={false}
      />
    </FormDialog>
  );
}

export function CloseBusinessScreen(): ReactElement {
  const { t } = useTranslation('businesses');
  const [asking, setAsking] = useState(false);
  if (!useCan()(businessApi.closeBusiness)) return <LostScreen />;
  return (
    <Screen
      title={t('close')}
      footer={<Button kind="danger" label={t('close')} onPress={() => setAsking(true)} />}
    >
      <Notice
        tone="warning"
        title={t('close.final')}
        message={t('close.effects', { days: DAYS_UNTIL_ERASED })}
      />
      <Section title={t('close.exportFirst')}>
        <Text ink="secondary">{t('close.keepRecords')}</Text>
        <ExportEverything />
      </Section>
      {asking && <CloseDialog onClose={() => setAsking(false)} />}
    </Screen>
  );
}
