import { getPackageId } from '../../domain/apps/appKeys';
import type { WidgetProvider } from '../../types/widgets';
import { groupByKey } from '../../utils/collections';
import { normalizeSearchText } from '../../utils/normalizeSearchText';
import { sortByLabel } from '../../utils/sortByLabel';

export interface ProviderGroup {
  packageId: string;
  label: string;
  iconUri: string;
  isWorkProfile: boolean;
  providers: WidgetProvider[];
}

/** Groups by app the providers whose own label or app label contains `query`. */
export function groupProviders(
  providers: WidgetProvider[],
  query: string,
  locale: string,
): ProviderGroup[] {
  const searchText = normalizeSearchText(query);
  const matches = providers.filter(({ appLabel, label }) =>
    normalizeSearchText(`${appLabel} ${label}`).includes(searchText),
  );
  const groups = [...groupByKey(matches, getPackageId)].map(([packageId, groupMembers]) => {
    const [{ appLabel, appIconUri, isWorkProfile }] = groupMembers;
    return {
      packageId,
      label: appLabel,
      iconUri: appIconUri,
      isWorkProfile,
      providers: groupMembers,
    };
  });
  return sortByLabel(groups, locale);
}
