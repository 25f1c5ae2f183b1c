import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, SwitchRow } from '@/components/ui';
import { useAppMutation } from '@/lib/query';

import { getReadersText, ShareSheet } from './share-sheet';
import { setRecordShared } from './shared-records.repository';
import { useHousehold, useSharedRecordIds } from './sharing.queries';
import type { Category } from './sharing.types';

interface ShareSwitchProps {
  category: Category;
  value: boolean;
  onChange: (isShared: boolean) => void;
}

/** A row for a `CardList`. For a form, which then calls `setRecordShared` as it saves. */
export function ShareSwitch({ category, value, onChange }: ShareSwitchProps): ReactElement {
  const { t } = useTranslation('sharing');
  const household = useHousehold();
  const [isConfirming, setIsConfirming] = useState(false);
  const sharedText = household ? getReadersText(t, household, category) : t('shared');

  function confirmSharing(): void {
    setIsConfirming(false);
    onChange(true);
  }

  return (
    <>
      <SwitchRow
        icon="people"
        title={t('switch.title')}
        subtitle={value ? sharedText : t('switch.private')}
        value={value}
        onChange={(isShared) => (isShared ? setIsConfirming(true) : onChange(false))}
      />
      {isConfirming && (
        <ShareSheet
          category={category}
          onConfirm={confirmSharing}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** A `ShareSwitch` that takes effect at once, for a record that is already stored. */
export function RecordShareSwitch({
  category,
  recordId,
}: {
  category: Category;
  recordId: string;
}): ReactElement {
  const isShared = useSharedRecordIds().has(recordId);
  const sharing = useAppMutation(({ database }, value: boolean) =>
    database.runTransaction((transaction) =>
      setRecordShared(transaction, category, recordId, value),
    ),
  );
  return <ShareSwitch category={category} value={isShared} onChange={sharing.mutate} />;
}

/** Marks an own shared record or, with `ownerName`, an item that someone else shared. */
export function SharedBadge({ ownerName }: { ownerName?: string }): ReactElement {
  const { t } = useTranslation('sharing');
  return (
    <Badge icon="people" label={ownerName ? t('sharedBy', { name: ownerName }) : t('shared')} />
  );
}
