import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  IconButton,
  MenuSheet,
  navigateBack,
  Sheet,
  type MenuAction,
} from '@/components/ui';
import { useProfiles } from '@/features/profiles';
import { RecordShareSwitch } from '@/features/sharing';

import { DeleteReportSheet } from '../delete-report-sheet';
import { MoveToFolderSheet, MoveToProfileSheet, RenameReportSheet } from '../filing/filing-sheets';
import { useFolders } from '../folders/folders.queries';
import type { Report } from '../report.types';

type SheetName = 'menu' | 'folder' | 'rename' | 'profile' | 'share' | 'delete';

/** The header's button, with the sheets that it opens. */
export function ReportMenu({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation(['reports', 'common', 'sharing']);
  const profiles = useProfiles().data ?? [];
  const folder = useFolders(report.profileId).data?.find(({ id }) => id === report.folderId);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const actions: (MenuAction | false)[] = [
    {
      title: t('filing.moveToFolder'),
      subtitle: folder?.name ?? t('folders.unsorted'),
      icon: 'folder',
      onPress: () => setOpenSheet('folder'),
    },
    {
      title: t(report.note ? 'note.edit' : 'note.add'),
      icon: 'create',
      onPress: () => router.push(`/reports/${report.id}/note`),
    },
    { title: t('filing.rename'), icon: 'pencil', onPress: () => setOpenSheet('rename') },
    { title: t('sharing:switch.title'), icon: 'people', onPress: () => setOpenSheet('share') },
    profiles.length > 1 && {
      title: t('filing.moveToProfile'),
      subtitle: profiles.find(({ id }) => id === report.profileId)?.displayName,
      icon: 'person',
      onPress: () => setOpenSheet('profile'),
    },
    {
      title: t('common:delete'),
      icon: 'trash',
      tone: 'danger',
      onPress: () => setOpenSheet('delete'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={report.title ?? ''}
          titleLanguage={report.targetLang}
          actions={actions.filter((action) => action !== false)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'folder' && <MoveToFolderSheet report={report} onClose={closeSheet} />}
      {openSheet === 'rename' && <RenameReportSheet report={report} onClose={closeSheet} />}
      {openSheet === 'profile' && <MoveToProfileSheet report={report} onClose={closeSheet} />}
      {openSheet === 'share' && (
        <Sheet title={report.title ?? ''} titleLanguage={report.targetLang} onClose={closeSheet}>
          <CardList>
            <RecordShareSwitch category="reports" recordId={report.id} />
          </CardList>
        </Sheet>
      )}
      {openSheet === 'delete' && (
        <DeleteReportSheet reportId={report.id} onClose={closeSheet} onDelete={navigateBack} />
      )}
    </>
  );
}
