import type { Cell, HomeItem, Layout } from '../../types/layout';
import { moveItemToDock } from './dock';
import { mergeIntoFolder } from './folders';
import { findItem } from './items';
import type { LayoutResult } from './LayoutResult';
import { moveItemToCell } from './moveItem';

/** `isCentered` is true when the dragged item is over the middle of the cell or slot. */
export type DropTarget =
  | ({ kind: 'cell'; pageId: string; isCentered: boolean } & Cell)
  | { kind: 'dock'; dockSlot: number; isCentered: boolean };

function acceptsShortcutAt(item: HomeItem, target: DropTarget): boolean {
  if (target.kind === 'dock') {
    // A drop on the dock can add to a folder, but never creates one.
    return item.dockSlot === target.dockSlot && item.kind === 'folder';
  }
  const isAtTarget =
    item.pageId === target.pageId && item.col === target.col && item.row === target.row;
  return isAtTarget && (item.kind === 'shortcut' || item.kind === 'folder');
}

/** Returns the item that the dragged item would share a folder with when dropped at `target`. */
export function findMergeTarget(
  layout: Layout,
  itemId: string,
  target: DropTarget,
): HomeItem | undefined {
  if (!target.isCentered || findItem(layout, itemId)?.kind !== 'shortcut') {
    return undefined;
  }
  return layout.items.find((item) => item.id !== itemId && acceptsShortcutAt(item, target));
}

export function dropItem(layout: Layout, itemId: string, target: DropTarget): LayoutResult {
  const mergeTarget = findMergeTarget(layout, itemId, target);
  if (mergeTarget !== undefined) {
    return mergeIntoFolder(layout, itemId, mergeTarget.id);
  }
  return target.kind === 'dock'
    ? moveItemToDock(layout, itemId, target.dockSlot)
    : moveItemToCell(layout, itemId, target.pageId, target);
}
