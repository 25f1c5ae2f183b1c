import type { ReactElement } from 'react';

import { LabsScreen, SharedLabsTab } from '@/features/labs';
import { MedsScreen } from '@/features/medications';
import { ReportsScreen } from '@/features/reports';
import { useSharedItems, type Category, type SharedItem } from '@/features/sharing';
import { useSharedProfileStore } from '@/store/shared-profile';

import { SharedItemsFallback } from './shared-items-fallback';
import { SharedMedsTab } from './shared-meds-tab';
import { SharedReportsTab } from './shared-reports';

interface SharedTabProps<Selected extends Category> {
  category: Selected;
  renderShared: (items: SharedItem<Selected>[], profileId: string) => ReactElement;
}

function SharedTab<Selected extends Category>({
  category,
  profileId,
  renderShared,
}: SharedTabProps<Selected> & { profileId: string }): ReactElement {
  const items = useSharedItems(category).filter((item: SharedItem) => item.profileId === profileId);
  return items.length > 0 ? renderShared(items, profileId) : <SharedItemsFallback />;
}

/** Shows `children` for a profile on this phone, and the shared items for another member's. */
function ProfileTab<Selected extends Category>({
  children,
  ...props
}: SharedTabProps<Selected> & { children: ReactElement }): ReactElement {
  const profileId = useSharedProfileStore((state) => state.profileId);
  return profileId ? <SharedTab key={profileId} profileId={profileId} {...props} /> : children;
}

export function ReportsTab(): ReactElement {
  return (
    <ProfileTab category="reports" renderShared={(items) => <SharedReportsTab items={items} />}>
      <ReportsScreen />
    </ProfileTab>
  );
}

export function MedsTab(): ReactElement {
  return (
    <ProfileTab category="meds" renderShared={(items) => <SharedMedsTab items={items} />}>
      <MedsScreen />
    </ProfileTab>
  );
}

export function LabsTab(): ReactElement {
  return (
    <ProfileTab
      category="labs"
      renderShared={(_items, profileId) => <SharedLabsTab profileId={profileId} />}
    >
      <LabsScreen />
    </ProfileTab>
  );
}
