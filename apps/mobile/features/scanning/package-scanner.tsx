import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, ConfirmSheet, Text } from '@/components/ui';
import type { ScannerViewHandle } from '@/lib/device';
import { isolateLeftToRight } from '@/lib/i18n';
import { useAppMutation } from '@/lib/query';

import { parsePackageCode } from './parse-package-code';
import { parsePackageText } from './parse-package-text';
import type { ProductForm } from './product-form';
import { PznSheet } from './pzn-sheet';
import { findProduct } from './pzn/products.repository';
import { ScannerScreen } from './scanner-screen';

/** Each field is `null` where neither the package nor the PZN table gives it. */
export interface ScannedPackage {
  pzn: string | null;
  name: string | null;
  strength: string | null;
  form: ProductForm | null;
  /** `yyyy-MM-dd`. */
  expiryDate: string | null;
  /** The table's strength can differ from the package's, such as that of the free base. */
  isLabelFromTable: boolean;
}

const EMPTY_PACKAGE: ScannedPackage = {
  pzn: null,
  name: null,
  strength: null,
  form: null,
  expiryDate: null,
  isLabelFromTable: false,
};

interface PackageScannerProps {
  /** Called once. All fields are `null` when the user chooses to type the name. */
  onScan: (scannedPackage: ScannedPackage) => void;
  /** Defaults to navigating back. */
  onClose?: () => void;
}

/** A whole screen that identifies one package by its code, its text or a typed PZN. */
export function PackageScanner({ onScan, onClose }: PackageScannerProps): ReactElement {
  const { t } = useTranslation(['scanning', 'common']);
  const viewRef = useRef<ScannerViewHandle>(null);
  // The camera reports a code in several frames before React renders again.
  const isSubmittedRef = useRef(false);
  const [problem, setProblem] = useState<'unknownCode' | 'noPzn' | 'noText' | null>(null);
  const [isPznSheetOpen, setIsPznSheetOpen] = useState(false);
  const [proposal, setProposal] = useState<Partial<ScannedPackage> | null>(null);

  const lookUpPackage = useAppMutation(async ({ database }, values: Partial<ScannedPackage>) => {
    const product = values.pzn ? await findProduct(database, values.pzn) : null;
    const { name, strength, form } = product ?? EMPTY_PACKAGE;
    const isLabelFromTable = product?.origin === 'table' && Boolean(name || strength);
    return { ...EMPTY_PACKAGE, name: name || null, strength, form, isLabelFromTable, ...values };
  });
  const recognizeText = useAppMutation(
    async (_dependencies, view: ScannerViewHandle) => parsePackageText(await view.recognizeText()),
    { isErrorInline: true },
  );

  function submitPackage(values: Partial<ScannedPackage>): void {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    setIsPznSheetOpen(false);
    setProposal(null);
    lookUpPackage.mutate(values, {
      onSuccess: (scannedPackage) => onScan(scannedPackage),
      onError: () => (isSubmittedRef.current = false),
    });
  }

  function handleScan(payloads: string[]): void {
    if (isPznSheetOpen || proposal) return;
    const code = payloads.map(parsePackageCode).find((candidate) => candidate !== null);
    if (code?.pzn) submitPackage({ pzn: code.pzn, expiryDate: code.expiryDate });
    else setProblem(code ? 'noPzn' : 'unknownCode');
  }

  function proposeFromText(): void {
    if (!viewRef.current) return;
    recognizeText.mutate(viewRef.current, {
      onSettled: (packageText) => {
        setProposal(packageText ?? null);
        setProblem(packageText ? null : 'noText');
      },
    });
  }

  return (
    <>
      <ScannerScreen
        target="package"
        viewRef={viewRef}
        onScan={handleScan}
        onClose={onClose}
        notice={
          problem && { tone: 'warning', title: t(`package.${problem}`), text: t('package.advice') }
        }
        cameraActions={
          <Button
            variant="secondary"
            icon="text"
            label={t('package.readText')}
            isLoading={recognizeText.isPending}
            onPress={proposeFromText}
          />
        }
        actions={
          <Column gap={8}>
            <Button
              variant="secondary"
              icon="keypad"
              label={t('pzn.enter')}
              onPress={() => setIsPznSheetOpen(true)}
            />
            <Button
              variant="text"
              label={t('package.typeName')}
              onPress={() => submitPackage({})}
            />
          </Column>
        }
      />
      {isPznSheetOpen && (
        <PznSheet
          onSubmit={(pzn) => submitPackage({ pzn })}
          onClose={() => setIsPznSheetOpen(false)}
        />
      )}
      {proposal && (
        <ConfirmSheet
          title={t('proposal.title')}
          message={t('proposal.text')}
          confirmLabel={t('common:continue')}
          cancelLabel={t('common:retry')}
          onConfirm={() => submitPackage(proposal)}
          onClose={() => setProposal(null)}
        >
          <Text variant="headline">
            {isolateLeftToRight(
              proposal.pzn ? `PZN ${proposal.pzn}` : `${proposal.name} ${proposal.strength}`,
            )}
          </Text>
        </ConfirmSheet>
      )}
    </>
  );
}
