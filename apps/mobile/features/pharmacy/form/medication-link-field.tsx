import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, OptionField, type Option } from '@/components/ui';
import { getMedicationTitle, isMedicationCurrent } from '@/features/medications';
import { toLocalDate } from '@/lib/dates';

import { useLinkableMedications } from '../pharmacy.queries';
import type { ItemForm } from './use-item-form';

/** Selects the medication whose doses count the item down. Hidden while there is none. */
export function MedicationLinkField({ form }: { form: ItemForm }): ReactElement | null {
  const { t } = useTranslation('pharmacy');
  const [medicationId, unit] = useWatch({ control: form.control, name: ['medicationId', 'unit'] });
  const medications = (useLinkableMedications() ?? []).filter(
    (medication) =>
      medication.id === medicationId || isMedicationCurrent(medication, toLocalDate(new Date())),
  );
  if (medications.length === 0) return null;

  const linked = medications.find(({ id }) => id === medicationId);
  const isUnitMismatched = linked !== undefined && !linked.countableUnits.includes(unit);
  const options: Option<string | null>[] = [
    { value: null, title: t('form.noMedication') },
    ...medications.map(({ id, name, strength, profileName }) => ({
      value: id,
      title: getMedicationTitle(name, strength),
      subtitle: profileName,
    })),
  ];

  function linkMedication(selectedId: string | null): void {
    form.setValue('medicationId', selectedId, { shouldDirty: true });
    const selected = medications.find(({ id }) => id === selectedId);
    if (selected && form.getValues('name') === '') {
      const name = [selected.name, selected.strength].filter(Boolean).join(' ');
      form.setValue('name', name, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <>
      <OptionField
        label={t('form.medication')}
        hint={isUnitMismatched ? undefined : t('form.medicationHint')}
        icon="link-outline"
        options={options}
        value={medicationId}
        onChange={linkMedication}
      />
      {isUnitMismatched && <Banner tone="warning" text={t('form.unitMismatch')} />}
    </>
  );
}
