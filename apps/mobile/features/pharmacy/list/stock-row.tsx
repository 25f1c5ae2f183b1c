import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Column, Icon, IconTile, Row, Text, Touchable } from '@/components/ui';
import { isolateLabel, joinTexts } from '@/features/medications';
import { SharedBadge } from '@/features/sharing';
import { isolateLeftToRight } from '@/lib/i18n';
import { useIsLargeText, type Tone } from '@/lib/theme';

import { formatExpiry, type ExpiryStatus } from '../expiry';
import type { StockEntry } from '../pharmacy.types';
import { useStockText } from '../use-stock-text';

const LOW_SUPPLY_DAY_COUNT = 7;
const EXPIRY_TONES: Record<ExpiryStatus, Tone> = {
  valid: 'primary',
  expiring: 'warning',
  expired: 'danger',
};

interface StockRowProps {
  entry: StockEntry;
  expiryStatus: ExpiryStatus;
  supplyDayCount: number | null;
  isShared: boolean;
  /** Omit for a read-only item. */
  onPress?: () => void;
}

export function StockRow({
  entry,
  expiryStatus,
  supplyDayCount,
  isShared,
  onPress,
}: StockRowProps): ReactElement {
  const { t } = useTranslation('pharmacy');
  const { formatAmount } = useStockText();
  const isLargeText = useIsLargeText();
  const { name, quantity, unit, expiry, ownerName } = entry;
  const isUsedUp = quantity === 0;
  const isSupplyLow = supplyDayCount !== null && supplyDayCount <= LOW_SUPPLY_DAY_COUNT;

  const badges = [
    expiryStatus !== 'valid' && (
      <Badge
        key="expiry"
        tone={EXPIRY_TONES[expiryStatus]}
        icon={expiryStatus === 'expired' ? 'alert-circle' : 'time'}
        label={t(`status.${expiryStatus}`)}
      />
    ),
    isUsedUp && (
      <Badge key="usedUp" tone="neutral" icon="close-circle" label={t('status.usedUp')} />
    ),
    !isUsedUp && supplyDayCount !== null && (
      <Badge
        key="supply"
        tone={isSupplyLow ? 'warning' : 'neutral'}
        icon={isSupplyLow ? 'hourglass' : 'calendar'}
        label={t('supply', { count: supplyDayCount })}
      />
    ),
    isShared && <SharedBadge key="shared" ownerName={ownerName} />,
  ].filter(Boolean);

  const content = (
    <Row>
      {!isLargeText && <IconTile name="medkit" tone={EXPIRY_TONES[expiryStatus]} />}
      <Column isFlexible gap={2} align="flex-start">
        <Text variant="rowTitle" style={styles.text}>
          {isolateLabel(name)}
        </Text>
        <Text variant="caption" color="secondary" style={styles.text}>
          {joinTexts(
            !isUsedUp && formatAmount(quantity, unit),
            expiry && t('expiry', { date: isolateLeftToRight(formatExpiry(expiry)) }),
          )}
        </Text>
        {badges.length > 0 && (
          <Row isWrapping gap={6} style={[styles.text, styles.badges]}>
            {badges}
          </Row>
        )}
      </Column>
      {onPress && <Icon name="chevron-forward" size={18} color="secondary" />}
    </Row>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
  text: { maxWidth: '100%' },
  badges: { marginTop: 4 },
});
