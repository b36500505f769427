import { useCallback, type ReactNode } from 'react';

import { AppIcon } from '../../../components/AppIcon';
import { RowGroup } from '../../../components/Card';
import { SheetAction } from '../../../components/SheetAction';
import { useAppCommands } from '../../../hooks/useAppCommands';
import { useAsyncValue } from '../../../hooks/useAsyncValue';
import { useServices } from '../../../services/ServicesContext';
import type { AppKey } from '../../../types/apps';

const MAX_SHORTCUT_COUNT = 4;

/** The shortcuts that an app publishes. Renders nothing when it has none or the query fails. */
export function AppShortcutList({ appKey }: { appKey: AppKey }): ReactNode {
  const { appShortcuts } = useServices();
  const { launchShortcut } = useAppCommands();
  const { result } = useAsyncValue(
    useCallback(() => appShortcuts.listShortcuts(appKey), [appShortcuts, appKey]),
  );
  if (!result?.ok || result.value.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {result.value.slice(0, MAX_SHORTCUT_COUNT).map((shortcut) => (
        <SheetAction
          key={shortcut.shortcutId}
          isTruncated
          leading={<AppIcon app={{ iconUri: shortcut.iconUri ?? '' }} size={32} />}
          title={shortcut.label}
          onPress={() => launchShortcut(shortcut)}
        />
      ))}
    </RowGroup>
  );
}
