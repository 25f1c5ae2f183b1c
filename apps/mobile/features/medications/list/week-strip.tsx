import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Row, Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/lib/i18n';
import { RADII, usePalette } from '@/lib/theme';

import { getDoseProgress, type DoseProgress } from '../doses/dose-rules';
import type { Dose } from '../medication.types';

const RING_SIZE = 36;
const RING_CENTER = RING_SIZE / 2;
const RING_WIDTH = 3;
const RING_RADIUS = RING_CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function ProgressRing({ takenCount, totalCount }: DoseProgress): ReactElement {
  const palette = usePalette();
  const circle = { cx: RING_CENTER, cy: RING_CENTER, r: RING_RADIUS, fill: 'none' };
  return (
    <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
      <Circle {...circle} stroke={palette.hairline} strokeWidth={totalCount > 0 ? RING_WIDTH : 1} />
      {takenCount > 0 && (
        <Circle
          {...circle}
          stroke={palette.primaryText}
          strokeWidth={RING_WIDTH}
          strokeDasharray={[(RING_LENGTH * takenCount) / totalCount, RING_LENGTH]}
          transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
        />
      )}
    </Svg>
  );
}

interface WeekStripProps {
  dates: string[];
  doses: Dose[];
  selectedDate: string;
  onSelect: (localDate: string) => void;
}

export function WeekStrip({ dates, doses, selectedDate, onSelect }: WeekStripProps): ReactElement {
  const { t } = useTranslation('medications');
  const { formatDate } = useFormatter();
  const backgroundColor = usePalette().tones.primary.background;
  return (
    <Row role="radiogroup" aria-label={t('dose.date')} gap={0} justify="space-between">
      {dates.map((localDate) => {
        const progress = getDoseProgress(doses.filter((dose) => dose.localDate === localDate));
        const { takenCount: taken, totalCount: total } = progress;
        const progressText = total > 0 ? t('takenProgress', { taken, total }) : t('noDoses');
        const isSelected = localDate === selectedDate;
        return (
          <Touchable
            key={localDate}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatDate(localDate, 'weekdayDayMonth')}: ${progressText}`}
            onPress={() => onSelect(localDate)}
            style={[styles.day, isSelected && { backgroundColor }]}
          >
            <Text variant="tab" color="secondary" maxFontSizeMultiplier={1.4}>
              {formatDate(localDate, 'narrowWeekday')}
            </Text>
            <View style={styles.ring}>
              <ProgressRing {...progress} />
              <Text variant="label" weight={700} maxFontSizeMultiplier={1.3}>
                {Number(localDate.slice(-2))}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets seven targets of 44 points fit a screen of 320.
  day: {
    alignItems: 'center',
    gap: 4,
    padding: 4,
    paddingVertical: 6,
    marginHorizontal: -4,
    borderRadius: RADII.control,
  },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
});
