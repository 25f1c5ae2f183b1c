import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  Column,
  ConfirmSheet,
  IconButton,
  MenuSheet,
  MissingRecordScreen,
  navigateBack,
  Row,
  Screen,
  ScreenHeader,
  showToast,
  type MenuAction,
} from '@/components/ui';
import { RecordShareSwitch } from '@/features/sharing';
import { toLocalDate } from '@/lib/dates';

import { ExtraDoseSheet } from '../doses/extra-dose-sheet';
import { openMedicationEditor } from '../medication-navigation';
import type { Medication } from '../medication.types';
import { useDeleteMedication, useMedication, useReviseMedication } from '../medications.queries';
import { hasClockTimes, isMedicationCurrent } from '../schedule/schedule-rules';
import { useCurrentTime } from '../use-current-time';
import { MedicationHistory } from './medication-history';
import { MedicationSummary } from './medication-summary';

function MedicationDetail({ medication }: { medication: Medication }): ReactElement {
  const { t } = useTranslation(['medications', 'common']);
  const now = useCurrentTime();
  const today = toLocalDate(now);
  const reviseMedication = useReviseMedication(medication.id);
  const deleteMedication = useDeleteMedication(medication.id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | 'extraDose' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isCurrent = isMedicationCurrent(medication, today);

  function stopMedication(): void {
    const undoAction = {
      label: t('common:undo'),
      onPress: () => reviseMedication.mutate({ isStopped: false }),
    };
    reviseMedication.mutate(
      { isStopped: true },
      { onSuccess: () => showToast({ text: t('detail.stopDone'), action: undoAction }) },
    );
  }

  function resumeMedication(): void {
    const hasEnded = medication.endDate !== null && medication.endDate < today;
    reviseMedication.mutate({ isStopped: false, endDate: hasEnded ? null : medication.endDate });
  }

  function confirmDeletion(): void {
    deleteMedication.mutate();
    closeSheet();
    navigateBack();
  }

  const menuActions: MenuAction[] = [
    isCurrent
      ? { icon: 'pause', title: t('detail.stop'), onPress: stopMedication }
      : { icon: 'play', title: t('detail.resume'), onPress: resumeMedication },
    {
      icon: 'trash',
      tone: 'danger',
      title: t('common:delete'),
      onPress: () => setOpenSheet('delete'),
    },
  ];

  const summary = (
    <Column gap={12}>
      <MedicationSummary medication={medication} today={today} />
      <Row isWrapping gap={8}>
        <Button
          variant="secondary"
          icon="create-outline"
          label={t(medication.frequency.type === 'unscheduled' ? 'chooseSchedule' : 'common:edit')}
          onPress={() => openMedicationEditor(medication.id)}
          style={{ flexGrow: 1 }}
        />
        {isCurrent && (
          <Button
            variant="secondary"
            icon="add"
            label={t(hasClockTimes(medication.frequency) ? 'dose.extra' : 'dose.log')}
            onPress={() => setOpenSheet('extraDose')}
            style={{ flexGrow: 1 }}
          />
        )}
      </Row>
      <CardList>
        <RecordShareSwitch category="meds" recordId={medication.id} />
      </CardList>
    </Column>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('detail.title')}
          trailing={
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common:moreActions')}
              onPress={() => setOpenSheet('menu')}
            />
          }
        />
      }
    >
      <MedicationHistory medication={medication} now={now} header={summary} />
      {openSheet === 'menu' && (
        <MenuSheet title={medication.name} actions={menuActions} onClose={closeSheet} />
      )}
      {openSheet === 'extraDose' && <ExtraDoseSheet medication={medication} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('detail.deleteTitle')}
          message={t('detail.deleteMessage')}
          confirmLabel={t('common:delete')}
          isDestructive
          onConfirm={confirmDeletion}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export function MedicationScreen(): ReactElement {
  const { medicationId } = useLocalSearchParams<{ medicationId: string }>();
  const query = useMedication(medicationId);
  if (!query.data) return <MissingRecordScreen query={query} />;
  return <MedicationDetail medication={query.data} />;
}
