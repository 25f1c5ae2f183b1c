import { router } from 'expo-router';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  DiscardGuard,
  EmptyState,
  MissingRecordScreen,
  Overline,
  Screen,
  ScreenHeader,
  showToast,
  Text,
} from '@/components/ui';
import { toLocalDate } from '@/lib/dates';
import { selectProfile } from '@/store/active-profile';

import { useMedsTab } from '../medication-navigation';
import { useMedications } from '../medications.queries';
import { ClockTimesRow } from './clock-times-row';
import { DailyRemindersRow } from './daily-reminders-row';
import { useImportLines } from './import.queries';
import type { ImportLine, ImportSource, LineEdits } from './import.types';
import { createPreview, DEFAULT_CLOCK_TIMES, getMissingInput } from './preview-rules';
import { PreviewRow } from './preview-row';
import { UnlistedMedications } from './unlisted-medications';

interface ImportPreviewProps extends PropsWithChildren {
  source: ImportSource;
  profileId: string;
  lines: ImportLine[];
  introduction: ReactNode;
  /** The source text of each of `lines`. */
  quotes?: ReactNode[];
  /** `lines` are all that the person takes, so the profile's other medications are listed. */
  isCompleteList?: boolean;
}

/** The screen on which the user reviews the lines of a plan or a report, and imports them. */
export function ImportPreview({
  source,
  profileId,
  lines,
  introduction,
  quotes,
  isCompleteList,
  children,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation(['medicationImport', 'medications']);
  const medicationsQuery = useMedications(profileId);
  const importLines = useImportLines();
  const [editsByIndex, setEditsByIndex] = useState<Record<number, LineEdits>>({});
  const [clockTimes, setClockTimes] = useState(DEFAULT_CLOCK_TIMES);
  const [markedIds, setMarkedIds] = useState<string[]>([]);
  if (!medicationsQuery.data) return <MissingRecordScreen query={medicationsQuery} />;

  const today = toLocalDate(new Date());
  const medications = medicationsQuery.data;
  const preview = createPreview({ source, lines, editsByIndex, clockTimes, medications, today });
  const selectedCount = preview.lines.filter(({ isSelected }) => isSelected).length;
  // A marked medication leaves the list when the user gives a line its name.
  const medicationIdsToStop = preview.unlistedMedications
    .map(({ id }) => id)
    .filter((id) => markedIds.includes(id));

  function editLine(index: number, edits: LineEdits): void {
    setEditsByIndex((current) => ({ ...current, [index]: { ...current[index], ...edits } }));
  }

  function openMedicationList(): void {
    selectProfile(profileId);
    useMedsTab.setState({ section: 'medications' });
    router.dismissTo('/meds');
  }

  function confirmImport(): void {
    // An import from a report returns to that report, where the result is not visible.
    const action = { label: t('medications:all'), onPress: openMedicationList };
    showToast({
      text: t('imported', { count: selectedCount }),
      action: source === 'report' ? action : undefined,
    });
  }

  function submitImport(): void {
    const missingInput = preview.lines.map(getMissingInput).find((input) => input !== null);
    if (missingInput) {
      showToast({ text: t(`missing.${missingInput}`), isError: true });
      return;
    }
    importLines.mutate(
      { profileId, source, lines: preview.lines, medicationIdsToStop },
      { onSuccess: confirmImport },
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t(`${source}.title`)} />}
      footer={
        lines.length > 0 && (
          <Button
            label={t('import', { count: selectedCount })}
            onPress={submitImport}
            isDisabled={selectedCount === 0 && medicationIdsToStop.length === 0}
            isLoading={importLines.isPending || importLines.isSuccess}
          />
        )
      }
    >
      {introduction}
      {lines.length === 0 ? (
        <EmptyState icon="medical" title={t('empty.title')} text={t('empty.text')} />
      ) : (
        <>
          {source === 'report' && <DailyRemindersRow lines={preview.lines} onEdit={editLine} />}
          <Overline role="heading">{t(`${source}.compare`)}</Overline>
          <CardList>
            {preview.lines.map((previewLine, index) => (
              <PreviewRow
                key={index}
                previewLine={previewLine}
                lineNumber={index + 1}
                source={source}
                quote={quotes?.[index]}
                today={today}
                onEdit={(edits) => editLine(index, edits)}
              />
            ))}
          </CardList>
        </>
      )}
      {preview.lines.some(({ values }) => values.slots.length > 0) && (
        <ClockTimesRow clockTimes={clockTimes} onChange={setClockTimes} />
      )}
      {preview.lines.some(({ line }) => line.isLabelFromTable) && (
        <Text variant="caption" color="secondary">
          {t('label.fromTable')}
        </Text>
      )}
      {isCompleteList && lines.length > 0 && (
        <UnlistedMedications
          medications={preview.unlistedMedications}
          markedIds={medicationIdsToStop}
          onChange={setMarkedIds}
        />
      )}
      {children}
      <DiscardGuard
        hasChanges={Object.keys(editsByIndex).length > 0 || clockTimes !== DEFAULT_CLOCK_TIMES}
        isSaved={importLines.isSuccess}
      />
    </Screen>
  );
}
