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
    const { name, strength, form } =
      (pzn && findNamedMedication(medications, pzn)) || scannedPackage;
    const knownValues = Object.entries({ name, strength, form, pzn }).filter(([, value]) => value);
    router.replace({
      pathname: '/medications/new',
      params: { ...Object.fromEntries(knownValues), source: 'package' },
    });
  }

  return <PackageScanner onScan={openForm} />;
}
