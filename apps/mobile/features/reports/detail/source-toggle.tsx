import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column } from '@/components/ui';

import type { TranslationResult } from '../report.types';
import { SourceQuote } from './source-quote';

export function SourceToggle({
  result,
  lineIds,
}: {
  result: TranslationResult;
  lineIds: number[];
}): ReactElement | null {
  const { t } = useTranslation('reports');
  const [isOpen, setIsOpen] = useState(false);
  if (lineIds.length === 0) return null;
  return (
    <Column>
      <Button
        variant="text"
        icon="reader-outline"
        label={t(isOpen ? 'detail.hideSource' : 'detail.showSource')}
        onPress={() => setIsOpen(!isOpen)}
        style={{ alignSelf: 'flex-start' }}
      />
      {isOpen && <SourceQuote result={result} lineIds={lineIds} />}
    </Column>
  );
}
