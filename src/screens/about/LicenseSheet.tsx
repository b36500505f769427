import type { ReactNode } from 'react';

import { BottomSheet } from '../../components/BottomSheet';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { packages, paragraphs } from './licenses.json';

export function LicenseSheet({ route }: ScreenProps<'License'>): ReactNode {
  const { packageName } = route.params;
  const paragraphIndexes = packages.find(({ name }) => name === packageName)?.paragraphIndexes;
  return (
    <BottomSheet title={packageName}>
      <Text variant="caption" color="textSecondary">
        {paragraphIndexes?.map((index) => paragraphs[index]).join('\n\n')}
      </Text>
    </BottomSheet>
  );
}
