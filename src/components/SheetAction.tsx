import type { ReactNode } from 'react';

import { useCloseRoute } from '../navigation/useCloseRoute';
import { Row, type RowProps } from './Row';

interface SheetActionProps extends RowProps {
  onPress: () => void;
}

/** A row that closes its sheet and then runs `onPress`, once even on a double tap. */
export function SheetAction({ onPress, ...rowProps }: SheetActionProps): ReactNode {
  const closeRoute = useCloseRoute();

  function handlePress(): void {
    if (closeRoute()) {
      onPress();
    }
  }

  return <Row {...rowProps} onPress={handlePress} />;
}
