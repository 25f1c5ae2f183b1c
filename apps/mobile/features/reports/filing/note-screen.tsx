import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  MissingRecordScreen,
  navigateBack,
  Screen,
  ScreenHeader,
  TextField,
} from '@/components/ui';
import { getErrorText } from '@/lib/i18n';
import { useAppMutation } from '@/lib/query';

import type { Report } from '../report.types';
import { useReportDetail } from '../reports.queries';
import { MAX_NOTE_LENGTH, saveNote } from './filing.repository';

/** Each write reloads the report queries, so writes wait for a pause in typing. */
const SAVE_DEBOUNCE_MS = 300;

function NoteEditor({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const [note, setNote] = useState(report.note);
  const saving = useAppMutation(({ database }, text: string) =>
    saveNote(database, report.id, text),
  );
  const isSaved = note === report.note && !saving.isPending;
  const isTooLong = note.length > MAX_NOTE_LENGTH;

  const saveChanges = useEffectEvent(() => {
    if (!isSaved) saving.mutate(note.slice(0, MAX_NOTE_LENGTH));
  });
  useEffect(() => {
    const timer = setTimeout(() => saveChanges(), SAVE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [note]);
  useEffect(() => () => saveChanges(), []);

  return (
    <Screen
      header={<ScreenHeader title={t('note.title')} />}
      footer={<Button label={t('common:done')} isDisabled={isTooLong} onPress={navigateBack} />}
    >
      <TextField
        label={t('note.title')}
        isLabelHidden
        placeholder={t('note.placeholder')}
        hint={t(isSaved && saving.isSuccess ? 'note.saved' : 'note.hint')}
        error={isTooLong ? t('common:tooLong', { limit: MAX_NOTE_LENGTH }) : undefined}
        value={note}
        onChangeText={setNote}
        multiline
        autoFocus
      />
      {saving.error && (
        <Banner
          tone="danger"
          text={getErrorText(saving.error)}
          action={{
            label: t('common:retry'),
            onPress: () => saving.mutate(note.slice(0, MAX_NOTE_LENGTH)),
          }}
        />
      )}
    </Screen>
  );
}

export function NoteScreen(): ReactElement {
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const detailQuery = useReportDetail(reportId);
  if (!detailQuery.data) return <MissingRecordScreen query={detailQuery} />;
  return <NoteEditor report={detailQuery.data.report} />;
}
