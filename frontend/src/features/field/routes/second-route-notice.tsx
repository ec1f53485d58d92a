// Warns, in the route form, that the day already has this salesperson's route or one of this name.
import { MAX_PAGE_SIZE } from '@pedhi/core/api/paging';
import { routeApi, type RoutePlan } from '@pedhi/core/api/field/routes';
import { isSameName } from '@pedhi/core/rules/names';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { Notice } from '@/src/components/notice';

export function SecondRouteNotice({ ownId }: { ownId?: string }): ReactElement | null {
  const { t } = useTranslation('routes');
  const { isSubmitting } = useFormState();
  const [name, assignedTo, date] = useWatch<Partial<RoutePlan>, ['name', 'assignedTo', 'date']>({
    name: ['name', 'assignedTo', 'date'],
  });
  const others = useList(
    routeApi.listRoutes,
    { date, limit: MAX_PAGE_SIZE },
    { enabled: !!date },
  ).data?.filter(({ id }) => id !== ownId);
  const theirs = assignedTo ? others?.find((route) => route.assignedTo === assignedTo) : undefined;
  const namesake = others?.find((route) => isSameName(route.name, name ?? ''));
  // While the form is saving, the new route could be counted as the person's second route.
  if (isSubmitting) return null;
  if (theirs)
    return (
      <Notice tone="warning" message={t('secondRoute', { person: theirs.assigneeName, name: theirs.name })} />
    );
  return namesake ? <Notice tone="warning" message={t('sameRoute', { name: namesake.name })} /> : null;
}
