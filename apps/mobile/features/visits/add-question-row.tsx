import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text, Touchable } from '@/components/ui';

interface AddQuestionRowProps {
  text: string;
  onPress: () => void;
}

export function AddQuestionRow({ text, onPress }: AddQuestionRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={`${t('add')}: ${text}`}
      onPress={() => onPress()}
      style={{ paddingVertical: 14 }}
    >
      <Row>
        <Text variant="rowTitle" weight={500} style={{ flex: 1, minWidth: 0 }}>
          {text}
        </Text>
        <Icon name="add-circle" size={28} color="primary" />
      </Row>
    </Touchable>
  );
}
