import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

import { parseMedicationPlan } from './parse-medication-plan';
import { addPlanPage, listMissingPageNumbers } from './plan-pages';
import type { MedicationPlan } from './plan.types';
import { ScannerScreen, type ScannerNotice } from './scanner-screen';

interface PlanScannerProps {
  /** Receives at least one page, in order: all of them, unless the user continues without some. */
  onScan: (pages: MedicationPlan[]) => void;
}

/** A whole screen that collects the pages of one plan. */
export function PlanScanner({ onScan }: PlanScannerProps): ReactElement {
  const { t } = useTranslation('scanning');
  const [pages, setPages] = useState<MedicationPlan[]>([]);
  const [notice, setNotice] = useState<ScannerNotice | null>(null);

  function handleScan(payloads: string[]): void {
    const page = payloads.map(parseMedicationPlan).find((plan) => plan !== null);
    if (!page) {
      setNotice({ tone: 'warning', title: t('plan.notAPlan'), text: t('plan.hint') });
      return;
    }
    const nextPages = addPlanPage(pages, page);
    const [missingPageNumber] = listMissingPageNumbers(nextPages);
    if (missingPageNumber === undefined) {
      onScan(nextPages);
      return;
    }
    setPages(nextPages);
    setNotice({
      tone: 'success',
      title: t('plan.pageRead', { page: page.pageNumber, total: page.pageCount }),
      text: t('plan.scanPage', { page: missingPageNumber }),
    });
  }

  return (
    <ScannerScreen
      target="plan"
      onScan={handleScan}
      notice={notice}
      actions={
        pages.length > 0 && (
          <Button variant="secondary" label={t('plan.skipPages')} onPress={() => onScan(pages)} />
        )
      }
    />
  );
}
