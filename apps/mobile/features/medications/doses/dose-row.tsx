import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Column, Row, Text, Touchable, type IconName } from '@/components/ui';
import { toClockTime } from '@/lib/dates';
import { isolateLeftToRight } from '@/lib/i18n';
import { useIsLargeText, type Tone } from '@/lib/theme';

import { DosageFormIcon } from '../dosage-form-icon';
import { isolateLabel } from '../isolate-label';
import { getMedicationTitle, joinTexts } from '../medication-text';
import type { Dose, DoseState } from '../medication.types';
import { useMedicationText } from '../use-medication-text';

const STATE_BADGES = {
  taken: { tone: 'success', icon: 'checkmark' },
  skipped: { tone: 'neutral', icon: 'remove' },
  missed: { tone: 'warning', icon: 'alert-circle-outline' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

function DoseStateBadge({ state }: { state: DoseState }): ReactElement | null {
  const { t } = useTranslation('medications');
  if (state === 'upcoming' || state === 'due') return null;
  return <Badge label={t(`states.${state}`)} {...STATE_BADGES[state]} />;
}

interface DoseRowProps {
  dose: Dose;
  state: DoseState;
  /** `history` shows the time in place of the medication; `compact` has a small icon. */
  variant?: 'regular' | 'compact' | 'history';
  onPress?: () => void;
  /** A control beside the row. */
  trailing?: ReactNode;
}

export function DoseRow({
  dose,
  state,
  variant = 'regular',
  onPress,
  trailing,
}: DoseRowProps): ReactElement {
  const { t } = useTranslation('medications');
  const { formatAmount } = useMedicationText();
  const isLargeText = useIsLargeText();
  const { medication, intake } = dose;
  const isHistory = variant === 'history';
  const amountText = formatAmount(dose.amount, dose.unit);
  const content = (
    <Row style={{ paddingVertical: variant === 'regular' ? 12 : 8 }}>
      {!isHistory && !isLargeText && (
        <DosageFormIcon
          form={medication.form}
          colorIndex={medication.colorIndex}
          size={variant === 'compact' ? 36 : 48}
        />
      )}
      <Row isFlexible isWrapping gap={6}>
        <Column gap={2} align="flex-start" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 130 }}>
          <Text variant="rowTitle" style={{ maxWidth: '100%' }}>
            {isHistory
              ? dose.time
              : isolateLabel(getMedicationTitle(medication.name, dose.strength))}
          </Text>
          <Text variant="caption" color="secondary" style={{ maxWidth: '100%' }}>
            {joinTexts(
              dose.unit ? amountText : `${t('fields.amount')}: ${amountText}`,
              isHistory
                ? dose.strength && isolateLeftToRight(dose.strength)
                : !intake && medication.instructions,
              dose.isExtra && medication.frequency.type !== 'as_needed' && t('dose.extra'),
            )}
          </Text>
          {intake?.loggedByName ? (
            <Text variant="caption" color="secondary">
              {t(`dose.${intake.state}By`, {
                time: toClockTime(new Date(intake.loggedAt)),
                name: intake.loggedByName,
              })}
            </Text>
          ) : null}
        </Column>
        <DoseStateBadge state={state} />
      </Row>
    </Row>
  );
  return (
    <Row gap={8}>
      <Column isFlexible>
        {onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content}
      </Column>
      {trailing}
    </Row>
  );
}
