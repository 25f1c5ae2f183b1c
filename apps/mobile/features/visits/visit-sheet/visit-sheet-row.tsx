import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { ExportSheet, type PrintableDocument } from '@/features/reports';
import { toLocalDate } from '@/lib/dates';
import { useDependencies } from '@/lib/dependencies';
import { useLanguage } from '@/lib/i18n';

import type { QuestionContext } from '../question-context';
import { createVisitDocument } from './visit-document';
import { loadVisitSheet } from './visit-sheet.service';

export function VisitSheetRow({ profile, appointment }: QuestionContext): ReactElement {
  const { t } = useTranslation('visits');
  const { database } = useDependencies();
  const language = useLanguage();
  const [isExporting, setIsExporting] = useState(false);

  async function createDocument(): Promise<PrintableDocument> {
    const sheet = await loadVisitSheet(database, profile, appointment, toLocalDate(new Date()));
    return createVisitDocument(sheet, language);
  }

  return (
    <>
      <ListRow
        icon="print"
        title={t('sheet.title')}
        subtitle={t('sheet.hint')}
        onPress={() => setIsExporting(true)}
      />
      {isExporting && (
        <ExportSheet
          description={t('sheet.description')}
          createDocument={createDocument}
          onClose={() => setIsExporting(false)}
        />
      )}
    </>
  );
}
