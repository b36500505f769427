import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { PAYLOAD_FIELDS } from '../../domain/codes/draft';
import { useNotifier } from '../../hooks/useNotifier';
import type { ScreenProps } from '../../navigation/routes';
import { useCodesStore } from '../../stores/StoresContext';
import { DraftField } from './DraftField';
import { LivePreview } from './LivePreview';
import { TypeSelector } from './TypeSelector';
import { useDraft } from './useDraft';
import { useFieldVisibility } from './useFieldVisibility';
import { WifiFields } from './WifiFields';

export function CreateScreen({ navigation, route }: ScreenProps<'Create'>): ReactNode {
  const { t } = useTranslation();
  const { reportResult } = useNotifier();
  const createCode = useCodesStore((state) => state.createCode);
  const form = useDraft(route.params?.sharedText);
  const { draft, rawValue } = form;
  const { scrollProps, tracker } = useFieldVisibility();

  function handleCreate(): void {
    // After the first tap of a double tap, QR Detail already has the focus.
    if (rawValue === null || !navigation.isFocused()) {
      return;
    }
    const result = createCode(rawValue, draft.label);
    reportResult(result);
    if (result.ok) {
      Keyboard.dismiss();
      navigation.push('QrDetail', { record: result.record });
      form.clearCurrentType();
    }
  }

  return (
    <Screen
      title={t('create.title')}
      headerActions={
        <IconButton
          icon="qrcode-scan"
          label={t('common.scan')}
          onPress={() => navigation.navigate('Scan')}
        />
      }
      footer={
        <Button label={t('create.submit')} isDisabled={rawValue === null} onPress={handleCreate} />
      }
    >
      <ScrollBody {...scrollProps}>
        <TypeSelector selectedType={draft.type} onSelect={(type) => form.updateDraft({ type })} />
        <LivePreview rawValue={rawValue} />
        {draft.type === 'wifi' ? (
          <WifiFields form={form} tracker={tracker} />
        ) : (
          PAYLOAD_FIELDS[draft.type].map((field) => (
            <DraftField key={field} field={field} form={form} tracker={tracker} />
          ))
        )}
        <DraftField field="label" form={form} tracker={tracker} />
      </ScrollBody>
    </Screen>
  );
}
