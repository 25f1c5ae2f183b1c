import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type IconName } from '@/components/ui';
import { useSharedRecordIds } from '@/features/sharing';
import type { Schemas } from '@/lib/api';
import { useFormatter } from '@/lib/i18n';
import type { Tone } from '@/lib/theme';

import type { Report } from '../report.types';
import { useLanguagePairLabel } from '../use-language-pair-label';

export const KIND_APPEARANCES: Record<Schemas['DocumentKind'], { icon: IconName; tone: Tone }> = {
  discharge_letter: { icon: 'document-text', tone: 'primary' },
  doctor_letter: { icon: 'mail', tone: 'primary' },
  lab_report: { icon: 'flask', tone: 'teal' },
  imaging_report: { icon: 'scan', tone: 'rose' },
  pathology_report: { icon: 'search', tone: 'teal' },
  surgery_report: { icon: 'bandage', tone: 'rose' },
  medication_plan: { icon: 'medical', tone: 'primary' },
  other: { icon: 'document', tone: 'neutral' },
};

export function ReportRow({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('sharing');
  const isShared = useSharedRecordIds().has(report.id);
  const { formatDate } = useFormatter();
  const languagePairLabel = useLanguagePairLabel(report);
  return (
    <ListRow
      testID="report-row"
      {...KIND_APPEARANCES[report.documentKind ?? 'other']}
      title={report.title ?? ''}
      titleLanguage={report.targetLang}
      subtitle={`${formatDate(report.documentDate ?? report.createdAt)} · ${isShared ? t('shared') : languagePairLabel}`}
      onPress={() => router.push(`/reports/${report.id}`)}
    />
  );
}
