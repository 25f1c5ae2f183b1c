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

import { useActiveProfile, useProfiles } from './profiles.queries';

export function ProfileSwitcher(): ReactElement {
  const { t } = useTranslation('profiles');
  const profiles = useProfiles().data ?? [];
  const activeProfile = useActiveProfile();
  const [isOpen, setIsOpen] = useState(false);

  function openNewProfile(): void {
    setIsOpen(false);
    router.push('/profiles/new');
  }

  return (
    <>
      <Touchable
        aria-label={t('switcher.label', { name: activeProfile.displayName })}
        onPress={() => setIsOpen(true)}
        style={{ flex: 1 }}
      >
        <Row>
          <Avatar name={activeProfile.displayName} colorIndex={activeProfile.colorIndex} />
          <Column isFlexible>
            <Overline numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t('switcher.overline')}
            </Overline>
            <Row gap={4}>
              <Text variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {activeProfile.displayName}
              </Text>
              <Icon name="chevron-down" size={16} />
            </Row>
          </Column>
        </Row>
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('switcher.title')}
          value={activeProfile.id}
          options={profiles.map(({ id, displayName, colorIndex }) => ({
            value: id,
            title: displayName,
            leading: <Avatar name={displayName} colorIndex={colorIndex} />,
          }))}
          onSelect={selectProfile}
          onClose={() => setIsOpen(false)}
          footer={
            <Button variant="secondary" icon="add" label={t('add')} onPress={openNewProfile} />
          }
        />
      )}
    </>
  );
}
