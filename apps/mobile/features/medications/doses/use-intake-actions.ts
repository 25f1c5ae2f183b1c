import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';

import type { Dose, DoseValues, IntakeState } from '../medication.types';
import { useChangeIntake } from './doses.queries';

export interface IntakeActions {
  /** Logs doses that have no log yet, and offers undo. */
  logDoses(doses: DoseValues[], state: IntakeState): void;
  /** Sets the state of any dose; `null` deletes its log. */
  changeDose(dose: Dose, state: IntakeState | null): void;
  /** Confirms that `doses` were logged, and offers undo. */
  confirmLogs(doses: DoseValues[], state: IntakeState): void;
}

export function useIntakeActions(): IntakeActions {
  const { t } = useTranslation(['medications', 'common']);
  const { mutate } = useChangeIntake();

  const actions: IntakeActions = {
    logDoses: (doses, state) =>
      mutate({ doses, state }, { onSuccess: () => actions.confirmLogs(doses, state) }),

    changeDose(dose, state) {
      if (state && !dose.intake) actions.logDoses([dose], state);
      else mutate({ doses: [dose], state });
    },

    confirmLogs(doses, state) {
      void notificationAsync(NotificationFeedbackType.Success);
      showToast({
        text: t(state === 'taken' ? 'dose.markedTaken' : 'dose.markedSkipped'),
        action: { label: t('common:undo'), onPress: () => mutate({ doses, state: null }) },
      });
    },
  };
  return actions;
}
