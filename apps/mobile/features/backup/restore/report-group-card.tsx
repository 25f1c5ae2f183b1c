import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, Column, FormTextField, ListRow, RadioRow, Text } from '@/components/ui';
import type { Profile } from '@/features/profiles';
import { useFormatter } from '@/lib/i18n';

import type { GroupAssignment, ReportGroup } from './restore.service';

const SAMPLE_REPORT_COUNT = 3;

export interface RestoreFormValues {
  choices: Omit<GroupAssignment, 'group'>[];
}

interface ReportGroupCardProps {
  control: Control<RestoreFormValues>;
  groupIndex: number;
  group: ReportGroup;
  profiles: Profile[];
}

export function ReportGroupCard({
  control,
  groupIndex,
  group: { translations },
  profiles,
}: ReportGroupCardProps): ReactElement {
  const { t } = useTranslation('backup');
  const { formatDate } = useFormatter();
  const { field } = useController({ control, name: `choices.${groupIndex}.profileId` });
  return (
    <Card>
      <Column>
        <Text role="heading" variant="section">
          {t('restore.reportCount', { count: translations.length })}
        </Text>
        {translations.slice(0, SAMPLE_REPORT_COUNT).map(({ id, result, createdAt }) => (
          <ListRow
            key={id}
            icon="document-text"
            title={result?.title ?? ''}
            titleLanguage={result?.targetLang}
            subtitle={formatDate(result?.documentDate ?? createdAt)}
          />
        ))}
      </Column>
      {profiles.length > 0 && (
        <Column role="radiogroup" aria-label={t('restore.owner')}>
          <Text variant="label" color="secondary">
            {t('restore.owner')}
          </Text>
          {profiles.map(({ id, displayName, colorIndex }) => (
            <RadioRow
              key={id}
              leading={<Avatar name={displayName} colorIndex={colorIndex} />}
              title={displayName}
              isSelected={field.value === id}
              onPress={() => field.onChange(id)}
            />
          ))}
          <RadioRow
            icon="person-add"
            title={t('restore.newPerson')}
            isSelected={field.value === null}
            onPress={() => field.onChange(null)}
          />
        </Column>
      )}
      {field.value === null && (
        <FormTextField
          control={control}
          name={`choices.${groupIndex}.displayName`}
          label={t('restore.name')}
          icon="person-outline"
          autoCapitalize="words"
        />
      )}
    </Card>
  );
}
