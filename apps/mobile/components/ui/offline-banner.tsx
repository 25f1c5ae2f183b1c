import type { ReactElement } from 'react';

import { useIsOnline } from '@/lib/query';

import { Banner } from './banner';

/** Shows `text` while the device has no connection. */
export function OfflineBanner({ text }: { text: string }): ReactElement | null {
  return useIsOnline() ? null : <Banner tone="warning" icon="cloud-offline" text={text} />;
}
