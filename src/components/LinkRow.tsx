import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { Text } from './Text';

interface LinkRowProps extends RowProps {
  value?: string;
}

/** A row that opens another screen. */
export function LinkRow({ value, ...rowProps }: LinkRowProps): ReactNode {
  return (
    <Row
      accessibilityHint={value ?? rowProps.subtitle}
      {...rowProps}
      trailing={
        <>
          {value !== undefined && (
            <Text variant="paragraph" color="textSecondary">
              {value}
            </Text>
          )}
          <Icon name="chevron-right" size={22} color="textSecondary" />
        </>
      }
    />
  );
}
