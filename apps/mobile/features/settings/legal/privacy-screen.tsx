import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '@/components/ui';

import { NoticeCard } from './notice-card';

const SECTIONS = [
  { key: 'phone', icon: 'phone-portrait' },
  { key: 'server', icon: 'cloud' },
  { key: 'software', icon: 'sparkles' },
  { key: 'others', icon: 'people' },
  { key: 'rights', icon: 'hand-left' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('privacy');
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      {SECTIONS.map(({ key, icon }) => (
        <NoticeCard key={key} icon={icon} title={t(`${key}.title`)} text={t(`${key}.text`)} />
      ))}
    </Screen>
  );
}
