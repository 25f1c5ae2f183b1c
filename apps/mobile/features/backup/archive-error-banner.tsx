import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { getErrorText } from '@/lib/i18n';

import { ArchiveError } from './archive/archive-error';

export function ArchiveErrorBanner({
  title,
  error,
}: {
  title: string;
  error: Error;
}): ReactElement {
  const { t } = useTranslation('backup');
  const text = error instanceof ArchiveError ? t(`errors.${error.reason}`) : getErrorText(error);
  return <Banner tone="danger" title={title} text={text} />;
}
