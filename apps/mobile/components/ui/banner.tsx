import type { ReactElement } from 'react';

import { RADII, usePalette, type Tone } from '@/lib/theme';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

export interface Action {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Banner({ text, title, tone = 'primary', icon, action }: BannerProps): ReactElement {
  const backgroundColor = usePalette().tones[tone].background;
  const isProblem = tone === 'danger' || tone === 'warning';
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      align="flex-start"
      gap={10}
      style={{
        backgroundColor,
        borderRadius: RADII.control,
        padding: 14,
        paddingBottom: action ? 2 : 14,
      }}
    >
      <Icon name={icon ?? (isProblem ? 'alert-circle' : 'information-circle')} color={tone} />
      <Column isFlexible gap={2}>
        {title && (
          <Text variant="label" weight={700}>
            {title}
          </Text>
        )}
        <Text variant="label" weight={500}>
          {text}
        </Text>
        {action && <Button variant="text" {...action} style={{ alignSelf: 'flex-start' }} />}
      </Column>
    </Row>
  );
}
