// Creates a business, with the user as its Owner.
import { businessApi } from '@pedhi/core/api/team/businesses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { useSession } from '@/src/auth/use-session';
import { FormScreen } from '@/src/components/form/form-screen';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { BusinessFields } from './business-fields';

export function NewBusinessScreen(): ReactElement {
  const { t } = useTranslation('businesses');
  const write = useWrite();
  const remember = useSession((session) => session.remember);
  const form = useSchemaForm(businessApi.createBusiness.input, { fyStartMonth: 4 });
  return (
    <FormScreen
      title={t('create')}
      form={form}
      submitLabel={t('create')}
      onSubmit={async (values) =>
        remember({ business: { ...(await write(businessApi.createBusiness, values)), role: 'owner' } })
      }
    >
      <BusinessFields />
    </FormScreen>
  );
}
