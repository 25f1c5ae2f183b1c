import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, Sheet } from '@/components/ui';
import { RADII, usePalette } from '@/lib/theme';

import type { PageList } from './use-pages';

interface PageSheetProps {
  pageList: PageList;
  pageId: string;
  onClose: () => void;
}

/** Shows one page larger, so that the user can check it and change its position. */
export function PageSheet({
  pageList: { pages, movePage },
  pageId,
  onClose,
}: PageSheetProps): ReactElement {
  const { t } = useTranslation('reports');
  const borderColor = usePalette().hairline;
  const pageIndex = pages.findIndex(({ id }) => id === pageId);
  const previewUri = pages[pageIndex]?.previewUri;
  return (
    <Sheet
      title={t('page', { page: pageIndex + 1 })}
      onClose={onClose}
      footer={
        <Row gap={8} isWrapping>
          <Button
            variant="secondary"
            icon="arrow-back"
            label={t('new.moveEarlier')}
            isDisabled={pageIndex === 0}
            onPress={() => movePage(pageIndex, pageIndex - 1)}
            style={{ flexGrow: 1 }}
          />
          <Button
            variant="secondary"
            icon="arrow-forward"
            label={t('new.moveLater')}
            isDisabled={pageIndex === pages.length - 1}
            onPress={() => movePage(pageIndex, pageIndex + 1)}
            style={{ flexGrow: 1 }}
          />
        </Row>
      }
    >
      {previewUri && (
        <Image
          source={previewUri}
          accessibilityLabel={t('page', { page: pageIndex + 1 })}
          contentFit="contain"
          cachePolicy="none"
          style={{ aspectRatio: 3 / 4, borderRadius: RADII.tile, borderWidth: 1, borderColor }}
        />
      )}
    </Sheet>
  );
}
