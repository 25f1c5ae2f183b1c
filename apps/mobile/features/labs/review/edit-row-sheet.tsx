import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/components/ui';
import { SourceQuote, type TranslationResult } from '@/features/reports';

import { ReadingFields } from '../form/reading-fields';
import { useReadingForm } from '../form/use-reading-form';
import type { DatedReading } from '../lab.types';
import type { ReviewRow } from './review-rows';

interface EditRowSheetProps {
  row: ReviewRow;
  result: TranslationResult;
  onSubmit: (reading: DatedReading) => void;
  onClose: () => void;
}

export function EditRowSheet({ row, result, onSubmit, onClose }: EditRowSheetProps): ReactElement {
  const { t } = useTranslation(['labs', 'common']);
  const form = useReadingForm(row.reading);
  return (
    <Sheet
      title={t('form.editTitle')}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={form.handleSubmit(onSubmit)} />}
    >
      <SourceQuote result={result} lineIds={[row.sourceLineId]} />
      <ReadingFields form={form} />
    </Sheet>
  );
}
