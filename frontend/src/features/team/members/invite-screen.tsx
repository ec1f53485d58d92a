// Invites someone to the team by email.
import { memberApi } from '@pedhi/core/api/team/members';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { Card } from '@/src/components/card';
import { FormScreen } from '@/src/components/form/form-screen';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { goBack } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { RoleField } from './role-field';

export function InviteScreen(): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const write = useWrite();
  const toast = useToast();
  const form = useSchemaForm(memberApi.inviteMember.input, {});
  return (
    <FormScreen
      title={t('add')}
      form={form}
      submitLabel={t('invite')}
      onSubmit={async (invitation) => {
        await write(memberApi.inviteMember, invitation);
        toast(t('invited'));
        goBack();
      }}
    >
      <Card>
        <TextField name="name" label={t('common:name')} autoCapitalize="words" />
        <TextField
          name="email"
          label={t('common:email')}
          hint={t('emailHint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <RoleField />
    </FormScreen>
  );
}
