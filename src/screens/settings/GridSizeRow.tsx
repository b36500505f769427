import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { GRID_SIZES } from '../../constants/layout';
import { useNotifier } from '../../hooks/useNotifier';
import { useLayoutStore, useSetting } from '../../stores/StoresContext';

export function GridSizeRow(): ReactNode {
  const { t } = useTranslation();
  const { reportResult } = useNotifier();
  const changeGridSize = useLayoutStore((state) => state.changeGridSize);
  const gridColumns = useSetting('gridColumns');
  return (
    <Row
      title={t('settings.gridSize')}
      trailing={
        <SegmentedControl
          values={GRID_SIZES}
          selectedValue={GRID_SIZES.find((grid) => grid.columns === gridColumns)}
          getLabel={(grid) => t('common.gridSize', { ...grid })}
          onSelect={(grid) => reportResult(changeGridSize(grid))}
          style={styles.control}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  control: { width: 168 },
});
