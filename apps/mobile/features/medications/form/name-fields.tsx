import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, FormTextField } from '@/components/ui';

import type { MedicationFieldsProps } from './use-medication-form';

interface NameFieldsProps extends MedicationFieldsProps {
  isLabelFromTable?: boolean;
}

export function NameFields({ form, isLabelFromTable }: NameFieldsProps): ReactElement {
  const { t } = useTranslation(['medications', 'medicationImport']);
  // The notice about the PZN table refers to this icon.
  const icon = isLabelFromTable ? 'pencil' : undefined;
  return (
    <>
      {isLabelFromTable && <Banner tone="warning" text={t('medicationImport:label.fromTable')} />}
      <FormTextField
        control={form.control}
        name="name"
        label={t('fields.name')}
        icon={icon}
        autoFocus={form.getValues('name') === ''}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('strength')}
      />
      <FormTextField
        control={form.control}
        name="strength"
        label={t('fields.strength')}
        hint={t('fields.strengthHint')}
        icon={icon}
        autoCapitalize="none"
      />
    </>
  );
}
