import type { ReactNode } from 'react';

import { BottomSheet } from '../../../components/BottomSheet';
import { RowGroup } from '../../../components/Card';
import { SheetAction } from '../../../components/SheetAction';
import { CONTROL_HEIGHT } from '../../../constants/dimensions';
import type { ScreenProps } from '../../../navigation/routes';
import { useHomeGeometry } from '../geometry/useHomeGeometry';
import { ItemIcon } from '../items/ItemIcon';
import { useItemCommands } from '../items/useItemCommands';
import { useItemDetails } from '../items/useItemDetails';

export function ItemActionsSheet({ route }: ScreenProps<'ItemActions'>): ReactNode {
  const { item } = route.params;
  const { label, provider } = useItemDetails(item);
  const commands = useItemCommands(useHomeGeometry());
  return (
    <BottomSheet title={label} icon={<ItemIcon item={item} size={CONTROL_HEIGHT} />}>
      <RowGroup>
        {commands.getMenuActions(item, provider).map((action) => (
          <SheetAction
            key={action.name}
            icon={action.icon}
            title={action.label}
            isDestructive={action.name === 'remove'}
            onPress={action.run}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
