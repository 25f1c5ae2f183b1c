import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  CardList,
  Column,
  Icon,
  IconButton,
  Row,
  Text,
  type IconName,
} from '@/components/ui';
import { usePalette } from '@/lib/theme';

import type { Dose, IntakeState } from '../medication.types';
import { DoseRow } from './dose-row';
import { getDoseState, serializeDoseKey, type DoseGroup } from './dose-rules';

function getDaytimeIcon(time: string): IconName {
  if (time < '05:00' || time >= '21:00') return 'moon';
  return time < '17:00' ? 'sunny' : 'partly-sunny';
}

interface DoseGroupCardProps {
  group: DoseGroup;
  now: Date;
  /** Omit both callbacks for a read-only card. */
  onLog?: (doses: Dose[], state: IntakeState) => void;
  onSelect?: (dose: Dose) => void;
}

/** The doses of one clock time. Those that are due have their buttons in the card. */
export function DoseGroupCard({ group, now, onLog, onSelect }: DoseGroupCardProps): ReactElement {
  const { t } = useTranslation('medications');
  const palette = usePalette();
  const dueDoses = group.doses.filter((dose) => getDoseState(dose, now) === 'due');
  const isDue = dueDoses.length > 0;
  const hasSeveralDueDoses = dueDoses.length > 1;
  const isUpcoming = group.doses.every((dose) => getDoseState(dose, now) === 'upcoming');
  const icon = getDaytimeIcon(group.time);

  return (
    <Column role="group" aria-label={group.time} gap={8}>
      <Row isWrapping gap={8}>
        <Icon name={icon} color={icon === 'moon' ? 'primary' : 'warning'} />
        <Text role="heading" variant="headline">
          {group.time}
        </Text>
        {isDue && <Badge label={t('states.due')} />}
      </Row>
      <CardList style={isDue && { borderColor: palette.primaryText }}>
        {group.doses.map((dose) => (
          <DoseRow
            key={serializeDoseKey(dose)}
            dose={dose}
            state={getDoseState(dose, now)}
            variant={isUpcoming ? 'compact' : 'regular'}
            onPress={onSelect && (() => onSelect(dose))}
            trailing={
              onLog &&
              hasSeveralDueDoses &&
              dueDoses.includes(dose) && (
                <IconButton
                  icon="ellipse-outline"
                  label={`${t('states.taken')}: ${dose.medication.name}`}
                  onPress={() => onLog([dose], 'taken')}
                />
              )
            }
          />
        ))}
        {onLog && isDue && (
          <Row isWrapping gap={8} style={{ paddingVertical: 12 }}>
            <Button
              variant="secondary"
              size="compact"
              label={t(hasSeveralDueDoses ? 'dose.skipAll' : 'dose.skip')}
              onPress={() => onLog(dueDoses, 'skipped')}
              style={{ flexGrow: 1, minHeight: 48 }}
            />
            <Button
              variant="primary"
              size="compact"
              icon="checkmark"
              label={t(hasSeveralDueDoses ? 'dose.takeAll' : 'states.taken')}
              onPress={() => onLog(dueDoses, 'taken')}
              style={{ flexGrow: 2, minHeight: 48 }}
            />
          </Row>
        )}
      </CardList>
    </Column>
  );
}
