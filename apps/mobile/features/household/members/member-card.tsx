import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ConfirmSheet, IconButton, ListRow, MenuSheet } from '@/components/ui';
import { useHouseholdMutation, type Member } from '@/features/sharing';

import { AccessList } from './access-list';
import { removeMember, transferAdminRole, updateMemberAccess } from './members.service';

const MEMBER_COLOR_INDEX = 3;

export function MemberRow({
  member,
  trailing,
}: {
  member: Member;
  trailing?: ReactNode;
}): ReactElement {
  const { t } = useTranslation('household');
  return (
    <ListRow
      title={member.displayName}
      subtitle={t(member.role === 'admin' ? 'members.adminText' : 'members.memberText')}
      leading={<Avatar name={member.displayName} colorIndex={MEMBER_COLOR_INDEX} />}
      trailing={trailing}
    />
  );
}

/** The admin's view of another member. */
export function MemberCard({
  householdId,
  member,
}: {
  householdId: string;
  member: Member;
}): ReactElement {
  const { t } = useTranslation('household');
  const accessUpdate = useHouseholdMutation(updateMemberAccess);
  const mutations = {
    remove: useHouseholdMutation(removeMember),
    handOver: useHouseholdMutation(transferAdminRole),
  };
  const [openSheet, setOpenSheet] = useState<'menu' | 'remove' | 'handOver' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const memberKey = { id: householdId, memberId: member.id };
  const name = member.displayName;

  return (
    <>
      <AccessList
        access={accessUpdate.isPending ? accessUpdate.variables.access : member}
        onChange={(access) => accessUpdate.mutate({ ...memberKey, access })}
        header={
          <MemberRow
            member={member}
            trailing={
              <IconButton
                icon="ellipsis-horizontal"
                label={t('members.actions', { name })}
                onPress={() => setOpenSheet('menu')}
              />
            }
          />
        }
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={name}
          onClose={closeSheet}
          actions={[
            { title: t('handOver.action'), icon: 'key', onPress: () => setOpenSheet('handOver') },
            {
              title: t('remove.action'),
              icon: 'person-remove',
              tone: 'danger',
              onPress: () => setOpenSheet('remove'),
            },
          ]}
        />
      )}
      {(openSheet === 'remove' || openSheet === 'handOver') && (
        <ConfirmSheet
          title={name}
          message={t(`${openSheet}.message`, { name })}
          confirmLabel={t(`${openSheet}.action`)}
          isDestructive={openSheet === 'remove'}
          isLoading={mutations[openSheet].isPending}
          onConfirm={() => mutations[openSheet].mutate(memberKey, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
