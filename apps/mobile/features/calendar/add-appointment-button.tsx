import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

interface AddAppointmentButtonProps {
  localDate: string;
  isProminent?: boolean;
}

export function AddAppointmentButton({
  localDate,
  isProminent,
}: AddAppointmentButtonProps): ReactElement {
  const { t } = useTranslation('calendar');
  return (
    <Button
      variant={isProminent ? 'gradient' : 'text'}
      icon="add"
      label={t(isProminent ? 'addAppointment' : 'appointment')}
      accessibilityLabel={t('addAppointment')}
      onPress={() => router.push({ pathname: '/appointments/new', params: { date: localDate } })}
    />
  );
}
