import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/dimensions';
import { DRAFT_SECURITY_TYPES } from '../../domain/codes/draft';
import { DraftField, type DraftFieldProps } from './DraftField';

export function WifiFields({ form, tracker }: Omit<DraftFieldProps, 'field'>): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft } = form;
  return (
    <>
      <DraftField field="ssid" form={form} tracker={tracker} />
      <SegmentedControl
        values={DRAFT_SECURITY_TYPES}
        selectedValue={draft.security}
        getLabel={(security) => t(`codes.security.${security}`)}
        onSelect={(security) => updateDraft({ security })}
      />
      {draft.security !== 'nopass' && <DraftField field="password" form={form} tracker={tracker} />}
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
