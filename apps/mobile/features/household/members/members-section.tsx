import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  CardList,
  ConfirmSheet,
  IconTile,
  ListRow,
  QueryFallback,
  Row,
  SectionHeader,
  Text,
} from '@/components/ui';
import {
  useHouseholdMutation,
  useHouseholdState,
  useSharedItems,
  type Household,
} from '@/features/sharing';
import { useIsOnline } from '@/lib/query';

import { AccessList } from './access-list';
import { MemberCard, MemberRow } from './member-card';
import { removeMember, unshareItems } from './members.service';

function SharingIntroduction(): ReactElement {
  const { t } = useTranslation('household');
  return (
    <Card>
      <Row>
        <IconTile name="people" />
        <Text role="heading" variant="section">
          {t('members.introTitle')}
        </Text>
      </Row>
      <Text color="secondary">{t('members.introText')}</Text>
      <Button
        variant="primary"
        icon="person-add"
        label={t('invite.title')}
        onPress={() => router.push('/household/invite')}
      />
      <Button
        variant="text"
        label={t('join.title')}
        onPress={() => router.push('/household/join')}
      />
    </Card>
  );
}

function LeaveButton({
  household: { id, memberId, name },
}: {
  household: Household;
}): ReactElement {
  const { t } = useTranslation('household');
  const [isConfirming, setIsConfirming] = useState(false);
  const leaving = useHouseholdMutation(removeMember);
  return (
    <>
      <Button
        variant="secondary"
        icon="exit-outline"
        label={t('leave.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={name}
          message={t('leave.message')}
          confirmLabel={t('leave.action')}
          isDestructive
          isLoading={leaving.isPending}
          onConfirm={() => leaving.mutate({ id, memberId })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function OtherPhoneBanner({ householdId }: { householdId: string }): ReactElement | null {
  const { t } = useTranslation('household');
  const itemIds = useSharedItems()
    .filter(({ isOwn }) => isOwn)
    .map(({ id }) => id);
  const unsharing = useHouseholdMutation(unshareItems);
  if (itemIds.length === 0) return null;
  return (
    <Banner
      icon="phone-portrait"
      text={t('otherPhone.text')}
      action={{
        label: t('otherPhone.action'),
        onPress: () => unsharing.mutate({ id: householdId, itemIds }),
      }}
    />
  );
}

export function MembersSection(): ReactElement {
  const { t } = useTranslation('household');
  const householdQuery = useHouseholdState();
  const isOnline = useIsOnline();
  const household = householdQuery.data?.household;
  if (!isOnline) return <Banner tone="warning" icon="cloud-offline" text={t('offline')} />;
  if (household === undefined) return <QueryFallback query={householdQuery} />;
  if (household === null) return <SharingIntroduction />;

  const isAdmin = household.role === 'admin';
  const otherMembers = household.members.filter(({ id }) => id !== household.memberId);
  return (
    <>
      <SectionHeader
        title={isAdmin ? t('members.title') : household.name}
        trailing={
          isAdmin && (
            <Button
              variant="text"
              label={t('members.invite')}
              onPress={() => router.push('/household/invite')}
            />
          )
        }
      />
      <OtherPhoneBanner householdId={household.id} />
      {otherMembers.length === 0 && <Banner icon="hourglass" text={t('members.alone')} />}
      {isAdmin ? (
        otherMembers.map((member) => (
          <MemberCard key={member.id} householdId={household.id} member={member} />
        ))
      ) : (
        <>
          <Banner icon="people" text={t('members.switchHint')} />
          <CardList>
            {otherMembers.map((member) => (
              <MemberRow key={member.id} member={member} />
            ))}
          </CardList>
          <AccessList
            access={household}
            header={<ListRow icon="eye" title={t('members.ownAccess')} />}
          />
        </>
      )}
      {(!isAdmin || otherMembers.length === 0) && <LeaveButton household={household} />}
    </>
  );
}
