import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/ui';

const ACTIONS = [
  { icon: 'add', label: 'common:add', description: 'add.title', route: '/medications/new' },
  {
    icon: 'barcode-outline',
    label: 'add.package',
    description: 'add.scanPackage',
    route: '/medications/scan-package',
  },
  {
    icon: 'qr-code-outline',
    label: 'add.plan',
    description: 'add.scanPlan',
    route: '/medications/scan-plan',
  },
] as const;

export function AddActions(): ReactElement {
  const { t } = useTranslation(['medications', 'common']);
  return (
    <Row isWrapping gap={8}>
      {ACTIONS.map(({ icon, label, description, route }) => (
        <Button
          key={route}
          variant="secondary"
          size="compact"
          icon={icon}
          label={t(label)}
          accessibilityLabel={t(description)}
          onPress={() => router.push(route)}
          style={{ flexGrow: 1, minHeight: 48 }}
        />
      ))}
    </Row>
  );
}
