import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, CardList, MissingRecordScreen, SectionHeader, Text } from '@/components/ui';
import { useActiveProfile } from '@/features/profiles';
import { listMissingPageNumbers, PlanScanner, type MedicationPlan } from '@/features/scanning';

import { ImportPreview } from './import-preview';
import { usePlanLines } from './import.queries';
import { PatientCard } from './patient-card';

function PlanPreview({ pages }: { pages: MedicationPlan[] }): ReactElement {
  const { t } = useTranslation('medicationImport');
  const profile = useActiveProfile();
  const entries = pages.flatMap((page) => page.entries);
  const linesQuery = usePlanLines(profile.id, entries);
  const [firstPage] = pages;
  if (!linesQuery.data || !firstPage) return <MissingRecordScreen query={linesQuery} />;

  const notes = entries.filter((entry) => entry.kind === 'note');
  const isComplete = listMissingPageNumbers(pages).length === 0;
  return (
    <ImportPreview
      key={profile.id}
      source="plan"
      profileId={profile.id}
      lines={linesQuery.data}
      isCompleteList={isComplete}
      introduction={
        <>
          <PatientCard plan={firstPage} />
          {!isComplete && <Banner tone="warning" text={t('plan.missingPages')} />}
        </>
      }
    >
      {notes.length > 0 && (
        <>
          <SectionHeader title={t('plan.notes')} />
          <CardList>
            {notes.map(({ text }, index) => (
              <Text key={index} language="de" style={{ paddingVertical: 12 }}>
                {text}
              </Text>
            ))}
          </CardList>
        </>
      )}
    </ImportPreview>
  );
}

export function ScanPlanScreen(): ReactElement {
  const [pages, setPages] = useState<MedicationPlan[] | null>(null);
  return pages ? <PlanPreview pages={pages} /> : <PlanScanner onScan={setPages} />;
}
