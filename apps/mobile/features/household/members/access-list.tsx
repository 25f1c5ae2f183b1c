import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, CardList, Icon, ListRow, SwitchRow, type IconName } from '@/components/ui';
import type { Category } from '@/features/sharing';

import type { MemberAccess } from './members.service';

const CATEGORY_ICONS: Record<Category, IconName> = {
  reports: 'document-text-outline',
  meds: 'medical-outline',
  appointments: 'calendar-outline',
  labs: 'flask-outline',
  pharmacy: 'medkit-outline',
};
const CATEGORIES = Object.keys(CATEGORY_ICONS) as Category[];

interface AccessRowProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  value: boolean;
  onChange?: (value: boolean) => void;
}

function AccessRow({ icon, value, onChange, ...texts }: AccessRowProps): ReactElement {
  const { t } = useTranslation('household');
  const leading = <Icon name={icon} size={22} color="secondary" />;
  if (onChange) return <SwitchRow {...texts} leading={leading} value={value} onChange={onChange} />;
  return (
    <ListRow
      {...texts}
      leading={leading}
      trailing={
        <Badge
          tone={value ? 'primary' : 'neutral'}
          icon={value ? 'checkmark' : 'close'}
          label={t(value ? 'members.allowed' : 'members.notAllowed')}
        />
      }
    />
  );
}

interface AccessListProps {
  access: MemberAccess;
  /** Omit to show the access without switches. */
  onChange?: (access: MemberAccess) => void;
  header?: ReactNode;
}

export function AccessList({
  access: { permissions, canEdit },
  onChange,
  header,
}: AccessListProps): ReactElement {
  const { t } = useTranslation(['household', 'sharing']);

  function changePermission(category: Category, isAllowed: boolean): void {
    onChange?.({
      canEdit,
      permissions: isAllowed
        ? [...permissions, category]
        : permissions.filter((permission) => permission !== category),
    });
  }

  return (
    <CardList>
      {header}
      {CATEGORIES.map((category) => (
        <AccessRow
          key={category}
          title={t(`sharing:categories.${category}`)}
          icon={CATEGORY_ICONS[category]}
          value={permissions.includes(category)}
          onChange={onChange && ((isAllowed) => changePermission(category, isAllowed))}
        />
      ))}
      <AccessRow
        title={t('members.canEdit')}
        subtitle={t('members.canEditText')}
        icon="create-outline"
        value={canEdit}
        onChange={onChange && ((value) => onChange({ permissions, canEdit: value }))}
      />
    </CardList>
  );
}
