import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Banner, CardList, ListRow, OptionSheet } from '@/components/ui';
import { useActiveProfile, useProfiles } from '@/features/profiles';
import type { MedicationPlan } from '@/features/scanning';
import { useFormatter } from '@/lib/i18n';
import { selectProfile } from '@/store/active-profile';

import { joinTexts } from '../medication-text';
import { isPlanForProfile } from './patient-rules';

/** The plan's patient above the profile that receives the medications. */
export function PatientCard({ plan }: { plan: MedicationPlan }): ReactElement {
  const { t } = useTranslation('medicationImport');
  const { formatDate } = useFormatter();
  const profile = useActiveProfile();
  const profiles = useProfiles().data ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { patientName, patientBirthYear, printDate } = plan;
  const details = joinTexts(
    patientBirthYear !== null && t('plan.birthYear', { year: patientBirthYear }),
    printDate && t('plan.printed', { date: formatDate(printDate) }),
  );
  return (
    <>
      <CardList>
        <ListRow
          icon="qr-code"
          title={patientName ? t('plan.patient', { name: patientName }) : t('plan.title')}
          subtitle={details}
        />
        <ListRow
          leading={<Avatar name={profile.displayName} colorIndex={profile.colorIndex} />}
          title={profile.displayName}
          subtitle={t('plan.profile')}
          onPress={profiles.length > 1 ? () => setIsSheetOpen(true) : undefined}
        />
      </CardList>
      {!isPlanForProfile(plan, profile) && <Banner tone="warning" text={t('plan.otherPerson')} />}
      {isSheetOpen && (
        <OptionSheet
          title={t('plan.chooseProfile')}
          options={profiles.map(({ id, displayName }) => ({ value: id, title: displayName }))}
          value={profile.id}
          onSelect={selectProfile}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
