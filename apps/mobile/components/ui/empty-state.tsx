import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { RADII, useIsLargeText, usePalette, type Tone } from '@/lib/theme';

import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  text: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon circle. */
  artwork?: ReactNode;
}

/** A centred message. `children` are the explanation card and the actions below it. */
export function EmptyState({
  title,
  text,
  icon,
  tone = 'primary',
  artwork,
  children,
}: EmptyStateProps): ReactElement {
  const backgroundColor = usePalette().tones[tone].background;
  const isLargeText = useIsLargeText();
  return (
    <Column gap={16} style={{ paddingTop: isLargeText ? 0 : 12 }}>
      <Column align="center" gap={8}>
        {!isLargeText &&
          (artwork ?? (
            <Column
              align="center"
              justify="center"
              style={{ width: 88, height: 88, borderRadius: RADII.full, backgroundColor }}
            >
              {icon && <Icon name={icon} size={42} color={tone} />}
            </Column>
          ))}
        <Text
          role="heading"
          variant="headline"
          isCentered
          style={{ marginTop: 8, maxWidth: '100%' }}
        >
          {title}
        </Text>
        <Text
          color="secondary"
          isCentered
          style={{ paddingHorizontal: isLargeText ? 0 : 16, maxWidth: '100%' }}
        >
          {text}
        </Text>
      </Column>
      {children}
    </Column>
  );
}
