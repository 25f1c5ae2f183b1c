import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormTextField, Sheet } from '@/components/ui';
import type { ProductLabel } from '@/features/scanning';

import type { ImportLine } from './import.types';

const MAX_TEXT_LENGTH = 80;

interface LabelSheetProps {
  line: ImportLine;
  onSubmit: (label: ProductLabel) => void;
  onClose: () => void;
}

export function LabelSheet({ line, onSubmit, onClose }: LabelSheetProps): ReactElement {
  const { t } = useTranslation(['medicationImport', 'common']);
  const textSchema = z
    .string()
    .trim()
    .max(MAX_TEXT_LENGTH, t('common:tooLong', { limit: MAX_TEXT_LENGTH }));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ name: textSchema.min(1, t('label.nameRequired')), strength: textSchema }),
    ),
    defaultValues: { name: line.name, strength: line.strength ?? '' },
  });
  const submitForm = handleSubmit(({ name, strength }) => {
    onSubmit({ name, strength: strength || null });
    onClose();
  });
  return (
    <Sheet
      title={t('label.title')}
      overline={line.pzn ? `PZN ${line.pzn}` : undefined}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('label.name')}
        hint={line.pzn ? t('label.remembered') : undefined}
        autoCorrect={false}
        autoFocus
      />
      <FormTextField
        control={control}
        name="strength"
        label={t('label.strength')}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
