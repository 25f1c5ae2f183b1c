import type { ReactElement } from 'react';

import { RADII, useIsLargeText, usePalette, type Tone } from '@/lib/theme';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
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
  const isLargeText = useIsLargeText();
  return (
    <Column
      role={tone === 'danger' ? 'alert' : undefined}
      gap={isLargeText ? 4 : 10}
      style={{
        flexDirection: isLargeText ? 'column' : 'row',
        backgroundColor,
        borderRadius: RADII.control,
        padding: 14,
        paddingBottom: action ? 2 : 14,
      }}
    >
      <Icon
        name={icon ?? (isProblem ? 'alert-circle' : 'information-circle')}
        size={isLargeText ? 28 : 20}
        color={tone}
      />
      <Column isFlexible={!isLargeText} gap={2}>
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
    </Column>
  );
}
