import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import {
  Banner,
  Button,
  Chip,
  Column,
  DocumentArtwork,
  Hero,
  LANGUAGE_OPTIONS,
  ListRow,
  OptionSheet,
  Row,
  Screen,
  SelectionMark,
  SwitchRow,
  Text,
  Touchable,
} from '@/components/ui';
import { useIsAccountDeletionPending } from '@/features/account';
import { LANGUAGES, useLanguage } from '@/lib/i18n';
import { updatePreferences, usePreferences } from '@/store/preferences';

const MIN_HEIGHT_FOR_HERO = 700;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const language = useLanguage();
  const isColorVisionMode = usePreferences((state) => state.isColorVisionMode);
  const isDeletionPending = useIsAccountDeletionPending();
  const { height, fontScale } = useWindowDimensions();
  const hasRoomForHero = height / fontScale >= MIN_HEIGHT_FOR_HERO;
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  return (
    <Screen
      footer={
        <>
          <Touchable
            role="checkbox"
            aria-checked={isAcknowledged}
            onPress={() => setIsAcknowledged(!isAcknowledged)}
          >
            <Row style={{ paddingVertical: 6 }}>
              <SelectionMark shape="square" isSelected={isAcknowledged} />
              <Text>{t('welcome.acknowledgement')}</Text>
            </Row>
          </Touchable>
          <Button
            label={t('common:continue')}
            isDisabled={!isAcknowledged}
            onPress={() => router.push('/first-profile')}
          />
          <Button
            variant="text"
            label={t('welcome.returning')}
            isDisabled={!isAcknowledged}
            onPress={() => router.push('/returning')}
          />
        </>
      }
    >
      <Row justify="space-between" isWrapping>
        <Text variant="section" color="primary" language="de">
          Klarblatt
        </Text>
        <Chip
          icon="globe-outline"
          label={LANGUAGES[language].nativeName}
          accessibilityLabel={`${t('common:language')}: ${LANGUAGES[language].nativeName}`}
          onPress={() => setIsChoosingLanguage(true)}
        />
      </Row>
      {isDeletionPending && (
        <Banner tone="warning" icon="cloud-offline" text={t('welcome.deletionPending')} />
      )}
      {hasRoomForHero && (
        <Hero style={{ alignItems: 'center', paddingVertical: 28 }}>
          <DocumentArtwork size={150} />
        </Hero>
      )}
      <Column>
        <Text role="heading" variant="title" style={{ marginBottom: 4 }}>
          {t('welcome.title')}
        </Text>
        <ListRow
          icon="language"
          title={t('welcome.languagesTitle')}
          subtitle={t('welcome.languagesText')}
        />
        <ListRow
          icon="lock-closed"
          title={t('welcome.privacyTitle')}
          subtitle={t('welcome.privacyText')}
          onPress={() => router.push('/privacy-notice')}
        />
        <SwitchRow
          icon="eye"
          title={t('common:colorVision.title')}
          subtitle={t('common:colorVision.text')}
          value={isColorVisionMode}
          onChange={(value) => updatePreferences({ isColorVisionMode: value })}
        />
      </Column>
      {isChoosingLanguage && (
        <OptionSheet
          title={t('common:language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onSelect={(value) => updatePreferences({ language: value })}
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </Screen>
  );
}
