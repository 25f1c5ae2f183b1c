import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';

import type { MedicationFieldsProps } from './use-medication-form';

export function NameFields({ form }: MedicationFieldsProps): ReactElement {
  const { t } = useTranslation('medications');
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('fields.name')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('strength')}
      />
      <FormTextField
        control={form.control}
        name="strength"
        label={t('fields.strength')}
        hint={t('fields.strengthHint')}
        autoCapitalize="none"
      />
    </>
  );
}
