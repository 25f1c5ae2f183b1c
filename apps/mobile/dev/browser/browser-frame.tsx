import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';

import { useDirection, useLanguage } from '@/lib/i18n';

import { NotificationsOverlay } from './notifications';
import { PrinterOverlay } from './printer';

/** Gives the document the language and direction that a phone derives from the layout. */
export function BrowserFrame({ children }: PropsWithChildren): ReactElement {
  const language = useLanguage();
  const direction = useDirection();
  useLayoutEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.dir = direction;
  }, [language, direction]);
  return (
    <>
      {children}
      <NotificationsOverlay />
      <PrinterOverlay />
    </>
  );
}
