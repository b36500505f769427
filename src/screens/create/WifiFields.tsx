import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/dimensions';
import { DRAFT_SECURITY_TYPES } from '../../domain/codes/draft';
import { DraftField } from './DraftField';
import type { DraftForm } from './useDraft';

export function WifiFields({ form }: { form: DraftForm }): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft } = form;
  return (
    <>
      <DraftField field="ssid" form={form} />
      <SegmentedControl
        values={DRAFT_SECURITY_TYPES}
        selectedValue={draft.security}
        getLabel={(security) => t(`codes.security.${security}`)}
        onSelect={(security) => updateDraft({ security })}
      />
      {draft.security !== 'nopass' && <DraftField field="password" form={form} />}
      <SwitchRow
        title={t('codes.fields.hidden')}
        isOn={draft.hidden}
        onChange={(hidden) => updateDraft({ hidden })}
        style={styles.switchRow}
      />
    </>
  );
}

const styles = StyleSheet.create({
  switchRow: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    marginVertical: -SPACING.xs,
  },
});
