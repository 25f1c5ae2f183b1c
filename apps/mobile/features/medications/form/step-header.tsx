import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Hero, Row, Text } from '@/components/ui';
import { ARTWORK_COLORS, RADII } from '@/lib/theme';

import { getMedicationTitle, joinTexts } from '../medication-text';
import type { MedicationFieldsProps } from './use-medication-form';

interface StepHeaderProps extends MedicationFieldsProps {
  question: string;
  stepIndex: number;
  stepCount: number;
}

export function StepHeader({
  form,
  question,
  stepIndex,
  stepCount,
}: StepHeaderProps): ReactElement {
  const { t } = useTranslation('medications');
  const [name, strength] = useWatch({ control: form.control, name: ['name', 'strength'] });
  return (
    <Hero>
      <Column gap={6}>
        <Text variant="label" color="onPrimary" numberOfLines={2}>
          {joinTexts(
            t('add.step', { step: stepIndex + 1, total: stepCount }),
            stepIndex > 0 && getMedicationTitle(name.trim(), strength.trim()),
          )}
        </Text>
        <Text role="heading" variant="headline" color="onPrimary" maxFontSizeMultiplier={1.4}>
          {question}
        </Text>
        <Row aria-hidden gap={4} style={{ marginTop: 8 }}>
          {Array.from({ length: stepCount }, (_, index) => (
            <View
              key={index}
              style={{
                flex: 1,
                height: 4,
                borderRadius: RADII.full,
                backgroundColor: index <= stepIndex ? ARTWORK_COLORS.paper : ARTWORK_COLORS.veil,
              }}
            />
          ))}
        </Row>
      </Column>
    </Hero>
  );
}
