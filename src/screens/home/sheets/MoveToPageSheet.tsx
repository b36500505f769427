import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import { RowGroup } from '../../../components/Card';
import { SheetAction } from '../../../components/SheetAction';
import { MAX_PAGE_COUNT } from '../../../constants/layout';
import { listFreeCells, SINGLE_CELL_SPAN } from '../../../domain/layout/grid';
import { findItem, getPageItems } from '../../../domain/layout/items';
import { moveItemToPage } from '../../../domain/layout/moveItem';
import { useNotifier } from '../../../hooks/useNotifier';
import type { ScreenProps } from '../../../navigation/routes';
import { useHomeStore, useLayoutStore } from '../../../stores/StoresContext';

export function MoveToPageSheet({ route }: ScreenProps<'MoveToPage'>): ReactNode {
  const { t } = useTranslation();
  const { itemId } = route.params;
  const { reportResult } = useNotifier();
  const { layout, updateLayout } = useLayoutStore((state) => state);
  const showItem = useHomeStore((state) => state.showItem);
  const otherPages = layout.pages.filter((page) => page.id !== findItem(layout, itemId)?.pageId);

  function moveItem(pageIndex: number): void {
    reportResult(updateLayout((currentLayout) => moveItemToPage(currentLayout, itemId, pageIndex)));
    showItem(itemId);
  }

  return (
    <BottomSheet title={t('home.actions.moveToPage')}>
      <RowGroup>
        {otherPages.map((page) => (
          <SheetAction
            key={page.id}
            icon="view-grid-outline"
            title={t('home.page', { number: page.index + 1 })}
            subtitle={t('home.freeCellCount', {
              count: listFreeCells(page, getPageItems(layout, page.id), SINGLE_CELL_SPAN).length,
            })}
            onPress={() => moveItem(page.index)}
          />
        ))}
        {layout.pages.length < MAX_PAGE_COUNT && (
          <SheetAction
            icon="plus"
            title={t('home.newPage')}
            onPress={() => moveItem(layout.pages.length)}
          />
        )}
      </RowGroup>
    </BottomSheet>
  );
}
