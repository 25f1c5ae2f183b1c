import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { useDependencies } from '@/lib/dependencies';
import type { ScannerViewProps } from '@/lib/device';
import { RADII, usePalette } from '@/lib/theme';

import { useCameraPermission } from './use-camera-permission';

const CORNER_MARKS_PATH =
  'M8 22v-8a6 6 0 0 1 6-6h8M78 8h8a6 6 0 0 1 6 6v8M92 78v8a6 6 0 0 1-6 6h-8M22 92h-8a6 6 0 0 1-6-6v-8';

export interface ScannerNotice {
  title: string;
  text: string;
  tone: 'warning' | 'success';
}

interface ScannerScreenProps extends Pick<ScannerViewProps, 'target' | 'onScan'> {
  notice: ScannerNotice | null;
  viewRef?: ScannerViewProps['ref'];
  onClose?: () => void;
  /** Shown only while the camera works. */
  cameraActions?: ReactNode;
  actions?: ReactNode;
}

/** The camera with its torch, its guidance, and the states without a camera. */
export function ScannerScreen({
  target,
  onScan,
  notice,
  viewRef,
  onClose,
  cameraActions,
  actions,
}: ScannerScreenProps): ReactElement {
  const { t } = useTranslation(['scanning', 'common']);
  const palette = usePalette();
  const { scanner, openSystemSettings } = useDependencies().device;
  const isGranted = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isCameraActive = isGranted === true && !hasCameraFailed;

  const noticeTitle = notice?.title;
  useEffect(() => {
    if (noticeTitle) AccessibilityInfo.announceForAccessibility(noticeTitle);
  }, [noticeTitle]);

  const torchButton = (
    <IconButton
      icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
      label={t(isTorchOn ? 'torchOff' : 'torchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`${target}.title`)}
          backIcon="close"
          onBack={onClose}
          trailing={isCameraActive ? torchButton : undefined}
        />
      }
    >
      {isGranted === false && (
        <EmptyState icon="camera" tone="warning" title={t('denied.title')} text={t('denied.text')}>
          <Button label={t('common:openSettings')} onPress={openSystemSettings} />
        </EmptyState>
      )}
      {hasCameraFailed && (
        <EmptyState icon="camera" tone="warning" title={t('failed.title')} text={t('failed.text')}>
          <Button label={t('common:retry')} onPress={() => setHasCameraFailed(false)} />
        </EmptyState>
      )}
      {isCameraActive && (
        <>
          <View style={[styles.viewfinder, { backgroundColor: palette.field }]}>
            <scanner.ScannerView
              ref={viewRef}
              target={target}
              isTorchOn={isTorchOn}
              onScan={onScan}
              onError={() => setHasCameraFailed(true)}
            />
            <View aria-hidden style={styles.cornerMarks}>
              <Svg width="100%" height="100%" viewBox="0 0 100 100">
                <Path
                  d={CORNER_MARKS_PATH}
                  fill="none"
                  stroke={palette.onPrimary}
                  strokeWidth={1.2}
                  strokeLinecap="round"
                />
              </Svg>
            </View>
          </View>
          {notice ? (
            <Banner {...notice} icon={notice.tone === 'success' ? 'checkmark-circle' : undefined} />
          ) : (
            <Text variant="reading" color="secondary" isCentered>
              {t(`${target}.hint`)}
            </Text>
          )}
          {cameraActions}
        </>
      )}
      {isGranted !== null && actions}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { width: '100%', aspectRatio: 1, borderRadius: RADII.hero, overflow: 'hidden' },
  cornerMarks: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
