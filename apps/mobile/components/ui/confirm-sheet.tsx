import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isLoading,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            variant={isDestructive ? 'danger' : 'gradient'}
            label={confirmLabel}
            onPress={onConfirm}
            isLoading={isLoading}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('cancel')}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <Text variant="reading">{message}</Text>
      {children}
    </Sheet>
  );
}
