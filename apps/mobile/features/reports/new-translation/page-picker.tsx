import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Banner, Button, Column, Icon, Row, SectionHeader, Text, Touchable } from '@/components/ui';
import { hasErrorCode } from '@/lib/app-error';
import { useDependencies } from '@/lib/dependencies';
import { getErrorText, useFormatter } from '@/lib/i18n';
import { usePalette } from '@/lib/theme';

import { getTotalBytes, MAX_PAGE_COUNT } from './page-rules';
import { PageSheet } from './page-sheet';
import { PageThumbnail, THUMBNAIL_STYLE } from './page-thumbnail';
import type { PageList } from './use-pages';

const BYTES_PER_TENTH_MEGABYTE = 100_000;

const SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'photos', icon: 'images' },
  { source: 'file', icon: 'document' },
] as const;

export function PagePicker({ pageList }: { pageList: PageList }): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { formatNumber } = useFormatter();
  const { device } = useDependencies();
  const { foreground, background } = usePalette().tones.primary;
  const [openPageId, setOpenPageId] = useState<string | null>(null);

  const { pages, addPages, removePage } = pageList;
  const isFull = pages.length >= MAX_PAGE_COUNT;
  const megabytes = formatNumber(Math.ceil(getTotalBytes(pages) / BYTES_PER_TENTH_MEGABYTE) / 10);

  return (
    <Column gap={12}>
      <SectionHeader
        title={t('new.pages')}
        trailing={
          pages.length > 0 && (
            <Text variant="caption" color="secondary">
              {t('new.usage', { current: pages.length, total: MAX_PAGE_COUNT, megabytes })}
            </Text>
          )
        }
      />
      <Row gap={4} isWrapping align="flex-end">
        {pages.map((page, pageIndex) => (
          <PageThumbnail
            key={page.id}
            page={page}
            pageNumber={pageIndex + 1}
            onOpen={() => setOpenPageId(page.id)}
            onRemove={() => removePage(pageIndex)}
          />
        ))}
        {!isFull && (
          <Touchable
            aria-label={t('new.photographPage')}
            onPress={() => addPages.mutate('camera')}
            style={[
              THUMBNAIL_STYLE,
              styles.addTile,
              pages.length === 0 && styles.firstAddTile,
              { borderColor: foreground, backgroundColor: background },
            ]}
          >
            {addPages.isPending ? (
              <ActivityIndicator aria-label={t('common:loading')} color={foreground} />
            ) : (
              <Icon name={pages.length === 0 ? 'camera' : 'add'} size={28} color="primary" />
            )}
            {pages.length === 0 && (
              <Text variant="label" color="primary" isCentered>
                {t('new.photoTip')}
              </Text>
            )}
          </Touchable>
        )}
      </Row>
      <Row gap={8} isWrapping>
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            variant="secondary"
            size="compact"
            icon={icon}
            label={t(`new.sources.${source}`)}
            isDisabled={isFull}
            onPress={() => addPages.mutate(source)}
            style={{ flexGrow: 1 }}
          />
        ))}
      </Row>
      {addPages.error && (
        <Banner
          tone="danger"
          text={getErrorText(addPages.error)}
          action={
            hasErrorCode(addPages.error, 'camera_denied')
              ? { label: t('common:openSettings'), onPress: () => void device.openSystemSettings() }
              : undefined
          }
        />
      )}
      {openPageId && (
        <PageSheet pageList={pageList} pageId={openPageId} onClose={() => setOpenPageId(null)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  addTile: { borderStyle: 'dashed', marginTop: 8 },
  firstAddTile: {
    width: '100%',
    height: 'auto',
    minHeight: 112,
    marginTop: 0,
    padding: 16,
    gap: 6,
  },
});
