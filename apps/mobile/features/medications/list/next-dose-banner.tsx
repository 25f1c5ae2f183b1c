import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, IconTile, Overline, Row, Text } from '@/components/ui';
import { toLocalDate } from '@/lib/dates';
import { useFormatter } from '@/lib/i18n';
import { useIsLargeText } from '@/lib/theme';

import { findNextDoseGroup, isDueSoon } from '../doses/dose-rules';
import { useIntakeActions } from '../doses/use-intake-actions';
import { joinTexts } from '../medication-text';
import type { Dose } from '../medication.types';

/** Names the next doses while none is due, and logs them in one tap shortly before their time. */
export function NextDoseBanner({ doses, now }: { doses: Dose[]; now: Date }): ReactElement | null {
  const { t } = useTranslation('medications');
  const { formatDate } = useFormatter();
  const isLargeText = useIsLargeText();
  const { logDoses } = useIntakeActions();
  const group = findNextDoseGroup(doses, now);
  if (!group) return null;

  const isToday = group.localDate === toLocalDate(now);
  return (
    <Card role="group" aria-label={t('nextDose')} style={{ padding: 12 }}>
      <Row isWrapping>
        {!isLargeText && <IconTile name="alarm" tone="warning" />}
        <Column gap={1} align="flex-start" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 140 }}>
          <Overline>{t('nextDose')}</Overline>
          <Text variant="rowTitle">
            {joinTexts(!isToday && formatDate(group.localDate, 'weekdayDayMonth'), group.time)}
          </Text>
          <Text variant="caption" color="secondary" style={{ maxWidth: '100%' }}>
            {group.doses.map(({ medication }) => medication.name).join(', ')}
          </Text>
        </Column>
        {isToday && isDueSoon(group, now) && (
          <Button
            variant="primary"
            size="compact"
            icon="checkmark"
            label={t(group.doses.length > 1 ? 'dose.takeAll' : 'states.taken')}
            onPress={() => logDoses(group.doses, 'taken')}
            style={{ flexGrow: 1 }}
          />
        )}
      </Row>
    </Card>
  );
}
