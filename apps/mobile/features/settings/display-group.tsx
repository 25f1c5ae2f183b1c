import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_OPTIONS, ListRow, OptionSheet, SwitchRow } from '@/components/ui';
import { LANGUAGES, useLanguage } from '@/lib/i18n';
import { updatePreferences, usePreferences, type ThemeMode } from '@/store/preferences';

import { SettingsGroup } from './settings-group';

const THEME_MODES: ThemeMode[] = ['system', 'light', 'dark'];

export function DisplayGroup(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const language = useLanguage();
  const { themeMode, isColorVisionMode } = usePreferences();
  const [openSheet, setOpenSheet] = useState<'language' | 'theme' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <SettingsGroup title={t('groups.general')}>
        <ListRow
          icon="globe"
          tone="teal"
          title={t('common:language')}
          subtitle={LANGUAGES[language].nativeName}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="contrast"
          tone="teal"
          title={t('theme.title')}
          subtitle={t(`theme.${themeMode}`)}
          onPress={() => setOpenSheet('theme')}
        />
        <SwitchRow
          icon="eye"
          tone="teal"
          title={t('common:colorVision.title')}
          subtitle={t('common:colorVision.text')}
          value={isColorVisionMode}
          onChange={(value) => updatePreferences({ isColorVisionMode: value })}
        />
        <ListRow
          icon="notifications"
          tone="teal"
          title={t('reminders')}
          onPress={() => router.push('/reminders')}
        />
      </SettingsGroup>
      {openSheet === 'language' && (
        <OptionSheet
          title={t('common:language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onSelect={(value) => updatePreferences({ language: value })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'theme' && (
        <OptionSheet
          title={t('theme.title')}
          options={THEME_MODES.map((value) => ({ value, title: t(`theme.${value}`) }))}
          value={themeMode}
          onSelect={(value) => updatePreferences({ themeMode: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
