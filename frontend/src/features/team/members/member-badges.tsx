// A member's role, and whether they have yet to join.
import type { Membership } from '@pedhi/core/api/team/members';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { Badge } from '@/src/components/badge';

export function MemberBadges({ member: { role, status, userId } }: { member: Membership }): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const { user } = useMember();
  return (
    <>
      <Badge label={t(`common:role.${role}`)} tone={role === 'owner' ? 'accent' : 'info'} />
      {status !== 'active' && (
        <Badge label={t(`status.${status}`)} tone={status === 'invited' ? 'warning' : 'danger'} />
      )}
      {userId === user.id && <Badge label={t('you')} />}
    </>
  );
}
