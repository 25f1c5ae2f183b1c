import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, QueryFallback } from '@/components/ui';
import type { BinaryFile } from '@/lib/device';
import { useAppMutation, useLocalQuery } from '@/lib/query';

import { PDF_MEDIA_TYPE } from '../new-translation/page-rules';
import { createDataUri } from '../report-file-uri';
import { getReportFile } from '../reports.repository';

const A4_ASPECT_RATIO = 210 / 297;

export function OriginalFile({
  reportId,
  fileIndex,
}: {
  reportId: string;
  fileIndex: number;
}): ReactElement {
  const { t } = useTranslation('reports');
  const [aspectRatio, setAspectRatio] = useState(A4_ASPECT_RATIO);
  const fileQuery = useLocalQuery(
    ['report-file', reportId, fileIndex],
    async (database) => {
      const file = await getReportFile(database, reportId, fileIndex);
      return { file, previewUri: file.mediaType === PDF_MEDIA_TYPE ? null : createDataUri(file) };
    },
    { gcTime: 0, staleTime: 'static' },
  );
  const openFile = useAppMutation(({ device }, file: BinaryFile) =>
    device.files.shareFile(file, `Klarblatt-${fileIndex + 1}.${file.mediaType.split('/')[1]}`),
  );

  if (!fileQuery.data) return <QueryFallback query={fileQuery} />;
  const { file, previewUri } = fileQuery.data;
  const title = previewUri ? t('page', { page: fileIndex + 1 }) : t('original.pdf');
  return (
    <Card style={{ paddingVertical: 2, gap: 0 }}>
      <ListRow
        icon={previewUri ? 'image' : 'document-text'}
        title={title}
        subtitle={t('original.open')}
        onPress={() => openFile.mutate(file)}
      />
      {previewUri && (
        <Image
          source={previewUri}
          accessibilityLabel={title}
          cachePolicy="none"
          contentFit="contain"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={{ aspectRatio, marginBottom: 14, borderRadius: 8 }}
        />
      )}
    </Card>
  );
}
