import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useActiveProfile } from '@/features/profiles';
import { PackageScanner, type ScannedPackage } from '@/features/scanning';

import { useMedications } from '../medications.queries';
import { findNamedMedication } from './match-rules';

export function ScanPackageScreen(): ReactElement {
  const medications = useMedications(useActiveProfile().id).data ?? [];

  function openForm(scannedPackage: ScannedPackage): void {
    const { pzn } = scannedPackage;
    const knownMedication = pzn ? findNamedMedication(medications, pzn) : undefined;
    const { name, strength, form } = knownMedication ?? scannedPackage;
    const labelOrigin = !knownMedication && scannedPackage.isLabelFromTable && 'table';
    const knownValues = Object.entries({ name, strength, form, pzn, labelOrigin }).filter(
      ([, value]) => value,
    );
    router.replace({
      pathname: '/medications/new',
      params: { ...Object.fromEntries(knownValues), source: 'package' },
    });
  }

  return <PackageScanner onScan={openForm} />;
}
