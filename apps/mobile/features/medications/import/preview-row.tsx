import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Button, Column, Icon, Row, SelectionMark, Text, Touchable } from '@/components/ui';
import { MIN_TARGET_SIZE, useIsLargeText, type Tone } from '@/lib/theme';

import { isolateLabel } from '../isolate-label';
import { getMedicationTitle, joinTexts } from '../medication-text';
import { useMedicationText } from '../use-medication-text';
import type { Match } from './import.types';
import { LabelSheet } from './label-sheet';
import { LineDosing, LineMatch, type LineProps } from './line-details';

const STATUS_TONES: Record<Match['type'] | 'new', Tone> = {
  new: 'neutral',
  duplicate: 'primary',
  changed: 'warning',
  similar: 'warning',
};

interface PreviewRowProps extends LineProps {
  lineNumber: number;
  quote?: ReactNode;
}

export function PreviewRow({ lineNumber, quote, ...lineProps }: PreviewRowProps): ReactElement {
  const { t } = useTranslation(['medicationImport', 'medications']);
  const { formatUnit } = useMedicationText();
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { previewLine, onEdit } = lineProps;
  const { line, match, isSelected } = previewLine;
  const status = match?.type ?? 'new';
  const title = line.name
    ? isolateLabel(getMedicationTitle(line.name, line.strength))
    : t('line.unnamed', { number: lineNumber });
  const unitText =
    line.unit === line.form
      ? t(`medications:forms.${line.form}`)
      : line.unit && formatUnit(line.unit);
  // A quote already contains the instructions.
  const details = joinTexts(unitText, line.reason, !quote && line.instructions);
  return (
    <Column gap={8} style={styles.row} testID="import-line">
      <Row gap={0} align="flex-start">
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          style={styles.checkbox}
          onPress={() => onEdit({ isSelected: !isSelected })}
        >
          <SelectionMark isSelected={isSelected} />
          <Column isFlexible gap={2}>
            <Row gap={6} isWrapping>
              <Text variant="rowTitle" style={styles.title}>
                {title}
              </Text>
              <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
            </Row>
            {details !== '' && (
              <Text variant="caption" color="secondary">
                {details}
              </Text>
            )}
          </Column>
        </Touchable>
        {line.name !== '' && (
          <Touchable
            aria-label={t('line.edit', { name: title })}
            style={styles.editButton}
            onPress={() => setIsSheetOpen(true)}
          >
            <Icon name="pencil" size={18} color="secondary" />
          </Touchable>
        )}
      </Row>
      <Column gap={8} style={!isLargeText && styles.details}>
        {quote}
        <LineDosing {...lineProps} />
        <LineMatch {...lineProps} />
        {line.name === '' && line.pzn && (
          <Text variant="caption" color="secondary">
            {t('line.onlyPzn', { pzn: line.pzn })}
          </Text>
        )}
        {line.name === '' && (
          <Button
            variant="secondary"
            size="compact"
            icon="pencil"
            label={t('line.addName')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Column>
      {isSheetOpen && (
        <LabelSheet
          line={line}
          onSubmit={(label) => onEdit({ label, isReplacing: undefined })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 10, paddingBottom: 14 },
  checkbox: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flexShrink: 1 },
  editButton: { width: MIN_TARGET_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
  details: { paddingStart: 36 },
});
