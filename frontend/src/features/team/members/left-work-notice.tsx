// Says whose routes and deliveries no one can now do, and hands them on.
import { type LeftWork, leftWorkApi } from '@pedhi/core/api/field/left-work';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { FormDialog } from '@/src/components/form/form-dialog';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Notice } from '@/src/components/notice';
import { useToast } from '@/src/components/toast';
import { StaffField } from './staff-field';

const KINDS = ['routes', 'deliveries', 'standingOrders'] as const;

function HandOnDialog({ work, onClose }: { work: LeftWork; onClose: () => void }): ReactElement {
  const { t } = useTranslation('members');
  const write = useWrite();
  const toast = useToast();
  const choice = leftWorkApi.handOnWork.input.refine(
    ({ routesTo, deliveriesTo }) => routesTo ?? deliveriesTo,
    {
      message: t('left.choose'),
      path: [work.routes > 0 ? 'routesTo' : 'deliveriesTo'],
    },
  );
  return (
    <FormDialog
      title={t('left.title', { name: work.name })}
      message={t('left.message')}
      confirmLabel={t('left.handOn')}
      form={useSchemaForm(choice, { id: work.id })}
      onSubmit={async (chosen) => {
        await write(leftWorkApi.handOnWork, chosen);
        toast(t('left.done'));
      }}
      onClose={onClose}
    >
      {work.routes > 0 && <StaffField name="routesTo" label={t('left.routesTo')} work="duty.work" />}
      {work.deliveries + work.standingOrders > 0 && (
        <StaffField name="deliveriesTo" label={t('left.deliveriesTo')} work="deliveries.work" />
      )}
    </FormDialog>
  );
}

function LeftWorkNotices({ all }: { all: LeftWork[] }): ReactElement {
  const { t } = useTranslation('members');
  const [handing, setHanding] = useState<LeftWork>();
  return (
    <>
      {all.map((work) => (
        <Notice
          key={work.id}
          tone="warning"
          title={t('left.notice', { name: work.name })}
          message={KINDS.filter((kind) => work[kind] > 0)
            .map((kind) => t(`left.${kind}`, { count: work[kind] }))
            .join(' · ')}
        >
          <Button compact kind="second" label={t('left.handOn')} onPress={() => setHanding(work)} />
        </Notice>
      ))}
      {handing && <HandOnDialog work={handing} onClose={() => setHanding(undefined)} />}
    </>
  );
}

/** Null while there is none, so that a list keeps no room for it. With `userId`, only that person's. */
export function useLeftWorkNotice(userId?: string | null): ReactElement | null {
  const enabled = useCan()(leftWorkApi.listLeftWork);
  const all = useRead(leftWorkApi.listLeftWork, {}, { enabled }).data?.items ?? [];
  const shown = all.filter(({ id }) => userId === undefined || id === userId);
  return shown.length > 0 ? <LeftWorkNotices all={shown} /> : null;
}
