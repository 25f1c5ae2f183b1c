import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';

import { useDeleteReport } from './reports.queries';

interface DeleteReportSheetProps {
  reportId: string;
  onClose: () => void;
  /** Runs as the deletion starts, so that a screen can leave before its report disappears. */
  onDelete?: () => void;
}

export function DeleteReportSheet({
  reportId,
  onClose,
  onDelete,
}: DeleteReportSheetProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const deleteReport = useDeleteReport();

  function confirmDeletion(): void {
    deleteReport.mutate(reportId);
    onClose();
    onDelete?.();
  }

  return (
    <ConfirmSheet
      title={t('delete.title')}
      message={t('delete.message')}
      confirmLabel={t('common:delete')}
      isDestructive
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
