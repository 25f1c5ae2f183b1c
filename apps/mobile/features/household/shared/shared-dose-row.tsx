import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Column, Row } from '@/components/ui';
import { DoseRow, getDoseState, type Dose } from '@/features/medications';

interface SharedDoseRowProps {
  dose: Dose;
  now: Date;
  onPress?: () => void;
}

/** An unlogged dose is never "missed" here: the owner's phone may hold a log that it has not sent. */
export function SharedDoseRow({ dose, now, onPress }: SharedDoseRowProps): ReactElement {
  const { t } = useTranslation('household');
  const isUnrecorded = !dose.intake && getDoseState(dose, now) !== 'upcoming';
  return (
    <Column>
      <DoseRow dose={dose} state={dose.intake?.state ?? 'upcoming'} onPress={onPress} />
      {isUnrecorded && (
        <Row style={{ paddingBottom: 12 }}>
          <Badge tone="neutral" icon="help-circle-outline" label={t('shared.noDoseRecorded')} />
        </Row>
      )}
    </Column>
  );
}
