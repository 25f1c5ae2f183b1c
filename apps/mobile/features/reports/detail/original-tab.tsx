import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/ui';

import type { Report, TranslationResult } from '../report.types';
import { OriginalFile } from './original-file';
import { SourceQuote } from './source-quote';

interface OriginalTabProps {
  result: TranslationResult;
  /** Omit where the pages are not on this phone. */
  report?: Pick<Report, 'id' | 'fileCount'>;
}

export function OriginalTab({ result, report }: OriginalTabProps): ReactElement {
  const { t } = useTranslation('reports');
  const pages = [...new Set(result.sourceLines.map(({ page }) => page))];
  return (
    <>
      {report &&
        Array.from({ length: report.fileCount }, (_, fileIndex) => (
          <OriginalFile key={fileIndex} reportId={report.id} fileIndex={fileIndex} />
        ))}
      <SectionHeader title={t('original.recognizedText')} />
      {pages.map((page) => (
        <SourceQuote
          key={page}
          result={result}
          lineIds={result.sourceLines.filter((line) => line.page === page).map(({ id }) => id)}
        />
      ))}
    </>
  );
}
