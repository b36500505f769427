import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import { RowGroup } from '../../../components/Card';
import { SheetAction } from '../../../components/SheetAction';
import { Text } from '../../../components/Text';
import { mergeIntoFolder } from '../../../domain/layout/folders';
import { useNotifier } from '../../../hooks/useNotifier';
import type { ScreenProps } from '../../../navigation/routes';
import { useLayoutStore } from '../../../stores/StoresContext';
import type { HomeItem } from '../../../types/layout';
import { ItemIcon } from '../items/ItemIcon';
import { useItemDetails } from '../items/useItemDetails';
import { useCurrentPageId } from '../useCurrentPage';

interface TargetRowProps {
  target: HomeItem;
  onPress: () => void;
}

function TargetRow({ target, onPress }: TargetRowProps): ReactNode {
  const { t } = useTranslation();
  const { label } = useItemDetails(target);
  const title = target.kind === 'folder' ? label : t('home.folder.createWith', { label });
  return (
    <SheetAction
      isTruncated
      leading={<ItemIcon item={target} size={40} />}
      title={title}
      onPress={onPress}
    />
  );
}

/** Offers every folder, and a new folder with each other shortcut of the current page. */
export function AddToFolderSheet({ route }: ScreenProps<'AddToFolder'>): ReactNode {
  const { t } = useTranslation();
  const { itemId } = route.params;
  const { reportResult } = useNotifier();
  const pageId = useCurrentPageId();
  const items = useLayoutStore((state) => state.layout.items);
  const updateLayout = useLayoutStore((state) => state.updateLayout);
  const targets = [
    ...items.filter((item) => item.kind === 'folder'),
    ...items.filter(
      (item) => item.kind === 'shortcut' && item.pageId === pageId && item.id !== itemId,
    ),
  ];

  return (
    <BottomSheet title={t('home.actions.addToFolder')}>
      {targets.length === 0 ? (
        <Text variant="paragraph" color="textSecondary">
          {t('home.folder.needsSecondApp')}
        </Text>
      ) : (
        <RowGroup>
          {targets.map((target) => (
            <TargetRow
              key={target.id}
              target={target}
              onPress={() =>
                reportResult(updateLayout((layout) => mergeIntoFolder(layout, itemId, target.id)))
              }
            />
          ))}
        </RowGroup>
      )}
    </BottomSheet>
  );
}
