import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Badge,
  CardList,
  Column,
  Icon,
  ListRow,
  Row,
  ScrollContent,
  SectionHeader,
  Text,
  Touchable,
} from '@/components/ui';
import { usePharmacySummary } from '@/features/pharmacy';
import { useProfiles } from '@/features/profiles';
import { RADII, usePalette } from '@/lib/theme';

import { MembersSection } from './members/members-section';

const AVATAR_SIZE = 60;

function ProfileGrid(): ReactElement {
  const { t } = useTranslation(['common', 'profiles']);
  const profiles = useProfiles().data ?? [];
  const backgroundColor = usePalette().field;
  return (
    <Row isWrapping align="flex-start" gap={8}>
      {profiles.map(({ id, displayName, colorIndex }) => (
        <Touchable key={id} onPress={() => router.push(`/profiles/${id}`)} style={styles.profile}>
          <Avatar name={displayName} colorIndex={colorIndex} size={AVATAR_SIZE} />
          <Text variant="label" weight={700} isCentered numberOfLines={2} style={styles.name}>
            {displayName}
          </Text>
        </Touchable>
      ))}
      <Touchable
        aria-label={t('profiles:add')}
        onPress={() => router.push('/profiles/new')}
        style={styles.profile}
      >
        <Column align="center" justify="center" style={[styles.addCircle, { backgroundColor }]}>
          <Icon name="add" size={26} />
        </Column>
        <Text variant="label" weight={700} isCentered style={styles.name}>
          {t('add')}
        </Text>
      </Touchable>
    </Row>
  );
}

function PharmacyCard(): ReactElement {
  const { t } = useTranslation(['household', 'sharing']);
  const { itemCount, expiredCount } = usePharmacySummary();
  return (
    <CardList>
      <ListRow
        icon="medkit"
        tone="warning"
        title={t('sharing:categories.pharmacy')}
        subtitle={t('pharmacy.itemCount', { count: itemCount })}
        trailing={
          expiredCount > 0 ? (
            <Badge
              tone="danger"
              icon="alert-circle"
              label={t('pharmacy.expired', { quantity: expiredCount })}
            />
          ) : undefined
        }
        onPress={() => router.push('/pharmacy')}
      />
    </CardList>
  );
}

export function HouseholdScreen(): ReactElement {
  const { t } = useTranslation('household');
  return (
    <ScrollContent>
      <SectionHeader variant="title" title={t('title')} />
      <ProfileGrid />
      <PharmacyCard />
      <MembersSection />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  profile: { minWidth: 72, maxWidth: 140, alignItems: 'center', gap: 6 },
  name: { maxWidth: '100%', paddingHorizontal: 4 },
  addCircle: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: RADII.full },
});
