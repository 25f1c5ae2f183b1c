import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components/ui';
import type { Mutation } from '@/lib/query';

interface DeleteButtonProps {
  title: string;
  message: string;
  deletion: Mutation<void>;
}

/** Runs `deletion` after a confirmation with `title` and `message`. */
export function DeleteButton({ title, message, deletion }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="trash"
        label={t('delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={title}
          message={message}
          confirmLabel={t('delete')}
          isDestructive
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
