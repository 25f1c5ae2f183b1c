import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Column, EmptyState, Screen, showToast } from '@/components/ui';
import { sendAccountDeletions } from '@/features/account';
import type { Dependencies } from '@/lib/dependencies';
import { i18n } from '@/lib/i18n';
import { usePalette } from '@/lib/theme';
import { restartApp } from '@/store/app-run';

import { eraseAllData } from './erase-all-data';

async function eraseAndRestart(dependencies: Dependencies): Promise<void> {
  try {
    await eraseAllData(dependencies);
    // The welcome screen explains a deletion that is still pending.
    if ((await sendAccountDeletions(dependencies)) === 'confirmed') {
      showToast({ text: i18n.t('settings:delete.done') });
    }
  } catch {
    showToast({ text: i18n.t('settings:delete.failed'), isError: true });
  }
  restartApp();
}

/** Replaces the whole app while its data is erased, so that nothing reads or writes meanwhile. */
export function ErasureScreen({ dependencies }: { dependencies: Dependencies }): ReactElement {
  const { t } = useTranslation(['settings', 'backup']);
  const color = usePalette().primaryText;
  useEffect(() => void eraseAndRestart(dependencies), [dependencies]);
  return (
    <Screen>
      <Column isFlexible justify="center">
        <EmptyState
          artwork={<ActivityIndicator aria-hidden size="large" color={color} />}
          title={t('delete.title')}
          text={t('backup:working')}
        />
      </Column>
    </Screen>
  );
}
