import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '@/components/ui';
import { useAppMutation } from '@/lib/query';

import { printDocument, shareDocument, type PrintableDocument } from './printable-document';

interface ExportSheetProps {
  /** Tells the user what the document contains. */
  description: string;
  createDocument: () => PrintableDocument | Promise<PrintableDocument>;
  onClose: () => void;
}

export function ExportSheet({
  description,
  createDocument,
  onClose,
}: ExportSheetProps): ReactElement {
  const { t } = useTranslation('reports');
  const output = useAppMutation(async ({ device }, outputDocument: typeof printDocument) =>
    outputDocument(device.printer, await createDocument()),
  );
  return (
    <Sheet
      title={t('export.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            icon="share-outline"
            label={t('export.pdf')}
            isDisabled={output.isPending}
            isLoading={output.isPending && output.variables === shareDocument}
            onPress={() => output.mutate(shareDocument, { onSuccess: onClose })}
          />
          <Button
            variant="secondary"
            icon="print-outline"
            label={t('export.print')}
            isDisabled={output.isPending}
            isLoading={output.isPending && output.variables === printDocument}
            onPress={() => output.mutate(printDocument, { onSuccess: onClose })}
          />
        </>
      }
    >
      <Text variant="reading">{description}</Text>
    </Sheet>
  );
}
