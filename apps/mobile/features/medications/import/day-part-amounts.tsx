import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ContentLanguage, Icon, Row, Text, type IconName } from '@/components/ui';
import { DAY_PARTS, type DayPart } from '@/features/scanning';
import { usePalette } from '@/lib/theme';

import type { DayPartAmount } from './import.types';

const DAY_PART_ICONS: Record<DayPart, IconName> = {
  morning: 'sunny',
  noon: 'restaurant',
  evening: 'partly-sunny',
  night: 'moon',
};

/** The four dose columns. They run left to right in every language, as on the paper. */
export function DayPartAmounts({ amounts }: { amounts: DayPartAmount[] }): ReactElement {
  const { t } = useTranslation('medicationImport');
  const palette = usePalette();
  const description = amounts.map(({ dayPart, text }) => `${t(`dayParts.${dayPart}`)}: ${text}`);
  return (
    <ContentLanguage language="de">
      <Row accessible role="img" aria-label={description.join(', ')} gap={6} isWrapping>
        {DAY_PARTS.map((dayPart) => {
          const text = amounts.find((amount) => amount.dayPart === dayPart)?.text;
          const color = text ? 'primary' : 'secondary';
          const backgroundColor = text ? palette.tones.primary.background : palette.field;
          return (
            <Row key={dayPart} gap={4} justify="center" style={[styles.cell, { backgroundColor }]}>
              <Icon name={DAY_PART_ICONS[dayPart]} size={14} color={color} />
              <Text variant="label" weight={700} color={color}>
                {text ?? '–'}
              </Text>
            </Row>
          );
        })}
      </Row>
    </ContentLanguage>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '20%', minHeight: 32, paddingHorizontal: 4, borderRadius: 10 },
});
