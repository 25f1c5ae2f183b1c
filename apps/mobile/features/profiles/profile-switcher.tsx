import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  Column,
  Icon,
  OptionSheet,
  Overline,
  Row,
  Text,
  Touchable,
} from '@/components/ui';
import { selectProfile } from '@/store/active-profile';
import { selectSharedProfile, useSharedProfileStore } from '@/store/shared-profile';

import { useActiveProfile, useProfiles } from './profiles.queries';

const SHARED_PROFILE_COLOR_INDEX = 8;

export interface SharedProfileOption {
  id: string;
  displayName: string;
  /** Says who shares the profile. */
  caption: string;
}

export function ProfileSwitcher({
  sharedProfiles,
}: {
  sharedProfiles: SharedProfileOption[];
}): ReactElement {
  const { t } = useTranslation('profiles');
  const profiles = useProfiles().data ?? [];
  const activeProfile = useActiveProfile();
  const sharedProfileId = useSharedProfileStore((state) => state.profileId);
  const [isOpen, setIsOpen] = useState(false);

  const options = [
    ...profiles.map((profile) => ({
      ...profile,
      key: profile.id,
      caption: undefined,
      select: selectProfile,
    })),
    ...sharedProfiles.map((profile) => ({
      ...profile,
      key: `shared-${profile.id}`,
      colorIndex: SHARED_PROFILE_COLOR_INDEX,
      select: selectSharedProfile,
    })),
  ];
  const selectedKey = sharedProfileId ? `shared-${sharedProfileId}` : activeProfile.id;
  // A shared profile's name is unknown while the app is offline.
  const { displayName, colorIndex } = options.find(({ key }) => key === selectedKey) ?? {
    displayName: '…',
    colorIndex: SHARED_PROFILE_COLOR_INDEX,
  };

  function selectOption(optionKey: string): void {
    const option = options.find(({ key }) => key === optionKey);
    option?.select(option.id);
  }

  function openNewProfile(): void {
    setIsOpen(false);
    router.push('/profiles/new');
  }

  return (
    <>
      <Touchable
        aria-label={t('switcher.label', { name: displayName })}
        onPress={() => setIsOpen(true)}
        style={{ flex: 1 }}
      >
        <Row>
          <Avatar name={displayName} colorIndex={colorIndex} />
          <Column isFlexible>
            <Overline numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(sharedProfileId ? 'switcher.sharedOverline' : 'switcher.overline')}
            </Overline>
            <Row gap={4}>
              <Text variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {displayName}
              </Text>
              <Icon name="chevron-down" size={16} />
            </Row>
          </Column>
        </Row>
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('switcher.title')}
          value={selectedKey}
          options={options.map((option) => ({
            value: option.key,
            title: option.displayName,
            subtitle: option.caption,
            leading: <Avatar name={option.displayName} colorIndex={option.colorIndex} />,
          }))}
          onSelect={selectOption}
          onClose={() => setIsOpen(false)}
          footer={
            <Button variant="secondary" icon="add" label={t('add')} onPress={openNewProfile} />
          }
        />
      )}
    </>
  );
}
