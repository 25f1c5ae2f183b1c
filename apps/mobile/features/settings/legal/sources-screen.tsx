import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Screen, ScreenHeader, Text } from '@/components/ui';
import type { LanguageCode } from '@/lib/i18n';

import { CATALOG_STATEMENTS, SOFTWARE_CREDITS } from './attributions';
import { NoticeCard } from './notice-card';

interface AttributionProps {
  title: string;
  text: string;
  language: LanguageCode;
}

function Attribution({ title, text, language }: AttributionProps): ReactElement {
  return (
    <Column gap={2} style={{ direction: 'ltr' }}>
      <Text variant="label" weight={700} language={language}>
        {title}
      </Text>
      <Text variant="caption" color="secondary" language={language}>
        {text}
      </Text>
    </Column>
  );
}

export function SourcesScreen(): ReactElement {
  const { t } = useTranslation('privacy', { keyPrefix: 'sources' });
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <NoticeCard icon="book" title={t('glossaryTitle')} text={t('glossaryText')} />
      <NoticeCard icon="medical" title={t('medicationsTitle')} text={t('medicationsText')} />
      <NoticeCard icon="pricetag" title={t('codesTitle')} text={t('codesText')}>
        {CATALOG_STATEMENTS.map(({ name, paragraphs }) => (
          <Attribution key={name} title={name} text={paragraphs.join('\n')} language="de" />
        ))}
      </NoticeCard>
      <NoticeCard icon="code-slash" title={t('softwareTitle')} text={t('softwareText')}>
        {SOFTWARE_CREDITS.map(({ license, names }) => (
          <Attribution key={license} title={license} text={names.join(', ')} language="en" />
        ))}
      </NoticeCard>
    </Screen>
  );
}
