import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  DiscardGuard,
  MissingRecordScreen,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { ShareSwitch } from '@/features/sharing';
import { useLanguage } from '@/lib/i18n';

import { getParameterName } from '../analytes/analyte-lookup';
import type { LabValue } from '../lab.types';
import { useLatestLabValues, useCreateLabValue } from '../labs.queries';
import { ReadingFields } from './reading-fields';
import { useReadingForm } from './use-reading-form';

interface NewLabValueFormProps {
  profileId: string;
  latestValues: LabValue[];
  /** The latest value of the series that the new one continues. */
  previous?: LabValue;
}

function NewLabValueForm({
  profileId,
  latestValues,
  previous,
}: NewLabValueFormProps): ReactElement {
  const { t } = useTranslation(['labs', 'common']);
  const language = useLanguage();
  const form = useReadingForm(
    previous && {
      parameter: getParameterName(previous, language),
      analyteId: previous.analyteId,
      unit: previous.unit,
      refLow: previous.refLow,
      refHigh: previous.refHigh,
    },
  );
  const [isShared, setIsShared] = useState(false);
  const creation = useCreateLabValue(profileId);
  const submitForm = form.handleSubmit((reading) => creation.mutate({ reading, isShared }));
  return (
    <Screen
      header={<ScreenHeader title={t('form.addTitle')} backIcon="close" />}
      footer={
        <Button label={t('common:save')} onPress={submitForm} isLoading={creation.isPending} />
      }
    >
      <ReadingFields
        form={form}
        latestValues={previous ? undefined : latestValues}
        autoFocusField={previous ? 'result' : 'parameter'}
      />
      <CardList>
        <ShareSwitch category="labs" value={isShared} onChange={setIsShared} />
      </CardList>
      <DiscardGuard hasChanges={form.formState.isDirty} isSaved={creation.isSuccess} />
    </Screen>
  );
}

export function NewLabValueScreen(): ReactElement {
  const { profileId, seriesKey } = useLocalSearchParams<{
    profileId: string;
    seriesKey?: string;
  }>();
  const valuesQuery = useLatestLabValues(profileId);
  if (!valuesQuery.data) return <MissingRecordScreen query={valuesQuery} />;
  return (
    <NewLabValueForm
      profileId={profileId}
      latestValues={valuesQuery.data}
      previous={valuesQuery.data.find((labValue) => labValue.seriesKey === seriesKey)}
    />
  );
}
