import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormTextField, Sheet } from '@/components/ui';
import type { Mutation } from '@/lib/query';
import { normalizeForSearch } from '@/lib/text-normalization';

interface NameSheetProps {
  title: string;
  maxLength: number;
  initialName?: string;
  /** Refused, whatever their case and accents. */
  takenNames?: string[];
  saveName: Mutation<unknown, string>;
  onClose: () => void;
}

/** Asks for the name of a folder or report, and closes once it is saved. */
export function NameSheet({
  title,
  maxLength,
  initialName = '',
  takenNames = [],
  saveName,
  onClose,
}: NameSheetProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const schema = z.object({
    name: z
      .string()
      .trim()
      .min(1, t('name.required'))
      .max(maxLength, t('common:tooLong', { limit: maxLength }))
      .refine(
        (name) => !takenNames.map(normalizeForSearch).includes(normalizeForSearch(name)),
        t('name.taken'),
      ),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: initialName },
  });
  const submitName = handleSubmit(({ name }) => {
    if (!saveName.isPending) saveName.mutate(name, { onSuccess: onClose });
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button label={t('common:save')} isLoading={saveName.isPending} onPress={submitName} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('name.label')}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => void submitName()}
      />
    </Sheet>
  );
}
