// One member: the Owner changes their role or removes them.
import { memberApi, type Membership } from '@pedhi/core/api/team/members';
import type { Role } from '@pedhi/core/rules/roles';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Card } from '@/src/components/card';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { FormScreen } from '@/src/components/form/form-screen';
import type { Versioned } from '@/src/components/form/use-editing';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Avatar } from '@/src/components/icon';
import { Column, Row } from '@/src/components/layout';
import { ReadScreen } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { useToast } from '@/src/components/toast';
import { useLeftWorkNotice } from './left-work-notice';
import { MemberBadges } from './member-badges';
import { RoleField } from './role-field';

export function MemberScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('members');
  const read = useRead(memberApi.getMember, { id }, { current: true });
  if (read.data && read.data.status !== 'removed')
    return <MemberForm key={read.data.version} member={read.data} />;
  return (
    <ReadScreen title={t('one')} read={read}>
      {(member) => <MemberCard member={member} />}
    </ReadScreen>
  );
}

function MemberCard({ member }: { member: Membership }): ReactElement {
  const { t } = useTranslation('members');
  const leftWork = useLeftWorkNotice(member.userId);
  return (
    <Card lead>
      <Row gap="md">
        <Avatar name={member.name} size={56} />
        <Column gap="none" grow>
          <Text type="title">{member.name}</Text>
          <Text ink="secondary" selectable>
            {member.inviteEmail}
          </Text>
        </Column>
      </Row>
      <Row wrap>
        <MemberBadges member={member} />
      </Row>
      {member.status !== 'active' && <Text ink="secondary">{t(`hint.${member.status}`)}</Text>}
      {leftWork}
    </Card>
  );
}

function MemberForm({ member }: { member: Membership & Versioned }): ReactElement {
  const { t } = useTranslation('members');
  const { user } = useMember();
  const write = useWrite();
  const toast = useToast();
  const { id, name } = member;
  const form = useSchemaForm(memberApi.changeRole.input, { id, role: member.role });
  const removal = member.status === 'invited' ? 'withdraw' : member.userId === user.id ? 'leave' : 'remove';

  async function changeRole({ role }: { role: Role }, version?: number): Promise<void> {
    await write(memberApi.changeRole, { id, role, version });
    toast(t('roleSaved'));
    // An Owner who steps down can no longer see the team.
    if (member.userId === user.id && role !== 'owner') router.dismissTo('/');
  }

  return (
    <FormScreen title={t('one')} form={form} editing={member} onSubmit={changeRole} askBeforeLeaving={false}>
      <MemberCard member={member} />
      <RoleField />
      <ConfirmButton
        kind="danger"
        icon="person-remove-outline"
        label={t(removal)}
        title={t(`${removal}.title`, { name })}
        message={t(`${removal}.message`)}
        onPress={() => write(memberApi.removeMember, { id })}
      />
    </FormScreen>
  );
}
