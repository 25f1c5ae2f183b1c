import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormTextField, Sheet } from '@/components/ui';

import { parsePzn } from './pzn/pzn';

interface PznSheetProps {
  onSubmit: (pzn: string) => void;
  onClose: () => void;
}

export function PznSheet({ onSubmit, onClose }: PznSheetProps): ReactElement {
  const { t } = useTranslation(['scanning', 'common']);
  const schema = z.object({
    pzn: z
      .string()
      .transform(parsePzn)
      .pipe(z.string(t('pzn.invalid'))),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { pzn: '' },
  });
  const submitForm = handleSubmit(({ pzn }) => onSubmit(pzn));
  return (
    <Sheet
      title={t('pzn.enter')}
      onClose={onClose}
      footer={<Button label={t('common:continue')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="pzn"
        label={t('pzn.label')}
        hint={t('pzn.hint')}
        icon="barcode-outline"
        inputMode="numeric"
        autoFocus
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
