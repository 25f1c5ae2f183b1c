import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  ContentLanguage,
  Overline,
  SectionHeader,
  SegmentedControl,
} from '@/components/ui';
import { useFormatter } from '@/lib/i18n';

import type { Report, TranslationResult } from '../report.types';
import { useLanguagePairLabel } from '../use-language-pair-label';
import { CodesTab } from './codes-tab';
import { ExplanationTab } from './explanation-tab';
import { OriginalTab } from './original-tab';
import { TermSheet } from './term-sheet';
import { TermsTab } from './terms-tab';

type Tab = 'explanation' | 'terms' | 'codes' | 'original';

interface ReportContentProps {
  title: string;
  result: TranslationResult;
  /** Omit for a report that a relative shared: it has no pages, note or actions on this phone. */
  report?: Report;
}

export function ReportContent({ title, result, report }: ReportContentProps): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDate } = useFormatter();
  const languagePairLabel = useLanguagePairLabel(result);
  const [tab, setTab] = useState<Tab>('explanation');
  const [openGlossaryIndex, setOpenGlossaryIndex] = useState<number | null>(null);
  const openItem = openGlossaryIndex === null ? undefined : result.glossary[openGlossaryIndex];

  function askAboutOpenTerm(reportId: string): void {
    setOpenGlossaryIndex(null);
    router.push(`/questions/new?reportId=${reportId}&glossaryIndex=${openGlossaryIndex}`);
  }

  return (
    <>
      <Column gap={4}>
        <Overline>
          {result.documentDate
            ? `${formatDate(result.documentDate, 'long')} · ${languagePairLabel}`
            : languagePairLabel}
        </Overline>
        <ContentLanguage language={result.targetLang}>
          <SectionHeader variant="title" title={title} />
        </ContentLanguage>
      </Column>
      <SegmentedControl<Tab>
        value={tab}
        onChange={setTab}
        segments={[
          { value: 'explanation', label: t('tabs.explanation') },
          { value: 'terms', label: `${t('tabs.terms')} ${result.glossary.length}` },
          { value: 'codes', label: `${t('tabs.codes')} ${result.codes.length}` },
          { value: 'original', label: t('tabs.original') },
        ]}
      />
      {tab === 'explanation' && (
        <ExplanationTab result={result} report={report} onOpenTerm={setOpenGlossaryIndex} />
      )}
      {tab === 'terms' && <TermsTab result={result} onOpenTerm={setOpenGlossaryIndex} />}
      {tab === 'codes' && <CodesTab result={result} />}
      {tab === 'original' && <OriginalTab result={result} report={report} />}
      {openItem && (
        <TermSheet
          result={result}
          item={openItem}
          onAskDoctor={report && (() => askAboutOpenTerm(report.id))}
          onClose={() => setOpenGlossaryIndex(null)}
        />
      )}
    </>
  );
}
