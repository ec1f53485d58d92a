// The members of the business and those invited to it.
import { memberApi } from '@pedhi/core/api/team/members';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { useLeftWorkNotice } from './left-work-notice';
import { MemberBadges } from './member-badges';
import { MemberScreen } from './member-screen';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation(['members', 'navigation', 'common']);
  const can = useCan();
  const search = useSearch();
  return (
    <ListScreen
      title={t('navigation:team')}
      subtitle={t('navigation:team.hint')}
      action={
        can(memberApi.inviteMember) && (
          <Button
            compact
            icon="add"
            label={t('common:add')}
            spokenLabel={t('add')}
            onPress={() => router.push('/member/new')}
          />
        )
      }
      search={search}
      searchPlaceholder={t('search')}
      header={useLeftWorkNotice()}
      list={useList(memberApi.listMembers, { q: search.q })}
      empty={{ icon: 'people', title: t('common:nothingYet') }}
      detail={{ href: (id) => `/member/${id}`, Screen: MemberScreen }}
      renderRow={(member, link) => (
        <ListRow
          {...link}
          avatar
          title={member.name}
          subtitle={member.inviteEmail}
          badges={<MemberBadges member={member} />}
        />
      )}
    />
  );
}
