export { useLastExportText } from './backup.queries';
export { ExportScreen } from './export-screen';
export { ImportDataScreen } from './import-screen';
export { RestoreBanner } from './restore/restore-banner';
export { RestoreScreen } from './restore/restore-screen';
export { BACKUP_OUTBOX_HANDLERS } from './restore/restore.service';
