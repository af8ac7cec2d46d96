import type {ReactNode} from 'react';

import {Column} from './Column';
import {Row} from './Row';
import {Text} from './Text';

interface CardHeadingProps {
  leading: ReactNode;
  title: string;
  subtitle?: ReactNode;
  trailing?: ReactNode;
}

export function CardHeading({leading, title, subtitle, trailing}: CardHeadingProps) {
  return (
    <Row>
      {leading}
      <Column accessible isFlexible>
        <Text variant="heading" weight="medium">
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}
