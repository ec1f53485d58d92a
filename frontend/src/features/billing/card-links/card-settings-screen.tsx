// The Owner's merchant key at the card gateway.
import { cardLinkApi, type CardSettings } from '@pedhi/core/api/billing/card-links';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Card } from '@/src/components/card';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { FormScreen } from '@/src/components/form/form-screen';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Notice } from '@/src/components/notice';
import { Empty, ReadScreen } from '@/src/components/read-states';
import { goBack } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { useFormat } from '@/src/i18n/use-format';

function KeyForm({ settings: { ready, keySavedAt } }: { settings: CardSettings }): ReactElement {
  const { t } = useTranslation('cardLinks');
  const format = useFormat();
  const write = useWrite();
  const toast = useToast();
  const form = useSchemaForm(cardLinkApi.saveMerchantKey.input, { merchantKey: '' });
  return (
    <FormScreen
      title={t('settings')}
      form={form}
      submitLabel={t('saveKey')}
      onSubmit={async (input) => {
        await write(cardLinkApi.saveMerchantKey, input);
        toast(t('keySaved'));
        goBack();
      }}
    >
      {ready ? (
        <Notice
          tone="accent"
          title={t('ready')}
          message={keySavedAt ? t('ready.ownKey', { time: format.moment(keySavedAt) }) : t('ready.serverKey')}
        />
      ) : (
        <Notice tone="warning" title={t('notSetUp')} message={t(keySavedAt ? 'keyUnreadable' : 'enterKey')} />
      )}
      <Card>
        <TextField
          name="merchantKey"
          label={t('key')}
          hint={t('keyHint')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
      {!!keySavedAt && (
        <ConfirmButton
          kind="danger"
          label={t('removeKey')}
          title={t('removeKey.title')}
          message={t('removeKey.message')}
          onPress={() => write(cardLinkApi.removeMerchantKey, {})}
        />
      )}
    </FormScreen>
  );
}

export function CardSettingsScreen(): ReactElement {
  const { t } = useTranslation('cardLinks');
  const read = useRead(cardLinkApi.getCardSettings, {});
  if (read.data?.serverHasGateway) return <KeyForm settings={read.data} />;
  return (
    <ReadScreen title={t('settings')} read={read}>
      {() => <Empty icon="card" tone="warning" title={t('notSetUp')} hint={t('noServerGateway')} />}
    </ReadScreen>
  );
}
