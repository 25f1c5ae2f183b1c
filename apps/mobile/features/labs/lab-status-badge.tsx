import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type IconName } from '@/components/ui';
import type { Tone } from '@/lib/theme';

import { getLabStatus } from './lab-status';
import type { LabReading, LabStatus } from './lab.types';

export const STATUS_STYLES: Record<LabStatus, { tone: Tone; icon: IconName }> = {
  low: { tone: 'low', icon: 'arrow-down' },
  normal: { tone: 'success', icon: 'checkmark' },
  high: { tone: 'danger', icon: 'arrow-up' },
  no_range: { tone: 'neutral', icon: 'remove' },
  not_comparable: { tone: 'neutral', icon: 'help' },
};

export function LabStatusBadge({ reading }: { reading: LabReading }): ReactElement {
  const { t } = useTranslation('labs');
  const status = getLabStatus(reading);
  return <Badge {...STATUS_STYLES[status]} label={t(`status.${status}`)} />;
}
