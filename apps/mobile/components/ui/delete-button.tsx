import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from './button';
import { ConfirmSheet } from './confirm-sheet';

interface DeleteButtonProps {
  title: string;
  message: string;
  onDelete: () => void;
  /** `icon` is for a screen's header. */
  variant?: 'regular' | 'icon';
}

/** Calls `onDelete` after a confirmation with `title` and `message`. */
export function DeleteButton({
  title,
  message,
  onDelete,
  variant = 'regular',
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const buttonProps = { label: t('delete'), onPress: () => setIsConfirming(true) };

  function confirmDeletion(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      {variant === 'icon' ? (
        <IconButton {...buttonProps} icon="trash-outline" />
      ) : (
        <Button {...buttonProps} variant="danger" icon="trash" />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={title}
          message={message}
          confirmLabel={t('delete')}
          isDestructive
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
