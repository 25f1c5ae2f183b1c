import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Icon, Text, Touchable } from '@/components/ui';
import { RADII, usePalette } from '@/lib/theme';

import type { Page } from './pick-pages';

export const THUMBNAIL_STYLE = {
  width: 78,
  height: 104,
  borderRadius: RADII.tile,
  borderWidth: 1,
  alignItems: 'center',
  justifyContent: 'center',
  overflow: 'hidden',
} as const;

interface PageThumbnailProps {
  page: Page;
  pageNumber: number;
  onOpen: () => void;
  onRemove: () => void;
}

export function PageThumbnail({
  page,
  pageNumber,
  onOpen,
  onRemove,
}: PageThumbnailProps): ReactElement {
  const { t } = useTranslation('reports');
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={t('page', { page: pageNumber })}
        onPress={onOpen}
        style={[THUMBNAIL_STYLE, { borderColor: palette.hairline, backgroundColor: palette.field }]}
      >
        {page.previewUri ? (
          <Image
            source={page.previewUri}
            accessibilityLabel=""
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <View style={styles.pdfLabel}>
            <Icon name="document-text" size={28} color="primary" />
            <Text variant="overline" color="secondary" allowFontScaling={false}>
              PDF
            </Text>
          </View>
        )}
        <View style={styles.number}>
          <Badge label={String(pageNumber)} />
        </View>
      </Touchable>
      <Touchable
        aria-label={t('new.removePage', { page: pageNumber })}
        onPress={onRemove}
        style={styles.removeTarget}
      >
        <View style={[styles.removeMark, { backgroundColor: palette.text }]}>
          <Icon name="close" size={15} tint={palette.page} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 8, paddingEnd: 8 },
  pdfLabel: { alignItems: 'center', marginBottom: 18 },
  number: { position: 'absolute', bottom: 5, start: 5 },
  removeTarget: {
    position: 'absolute',
    top: 0,
    end: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
  },
  removeMark: {
    width: 24,
    height: 24,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
