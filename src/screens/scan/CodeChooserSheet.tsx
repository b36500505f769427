import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { RowGroup } from '../../components/Card';
import { CONTENT_TYPE_ICONS } from '../../components/contentTypeIcons';
import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/LinkRow';
import { getDecodedValue } from '../../domain/codes/createCodeRecord';
import { parsePayload } from '../../domain/codes/parsePayload';
import { useScanFlow } from '../../hooks/useScanFlow';
import { getCodeTitle } from '../../i18n/getCodeTitle';
import type { ScreenProps } from '../../navigation/routes';
import type { DecodedCode } from '../../types/codes';

export function CodeChooserSheet({ navigation, route }: ScreenProps<'CodeChooser'>): ReactNode {
  const { t } = useTranslation();
  const { codes } = route.params;
  const { recordScan } = useScanFlow();

  function selectCode(code: DecodedCode): void {
    if (navigation.isFocused()) {
      navigation.replace('ScanResult', recordScan(code, 'image'));
    }
  }

  return (
    <BottomSheet title={t('scan.chooserTitle', { codeCount: codes.length })}>
      <RowGroup>
        {codes.map((code) => {
          const rawValue = getDecodedValue(code);
          const { contentType } = parsePayload(rawValue, code.format);
          return (
            <LinkRow
              key={rawValue}
              isTruncated
              leading={<IconTile icon={CONTENT_TYPE_ICONS[contentType]} />}
              title={getCodeTitle({ label: null, rawValue, format: code.format }, t)}
              subtitle={[t(`codes.types.${contentType}`), t(`codes.formats.${code.format}`)].join(
                t('common.separator'),
              )}
              onPress={() => selectCode(code)}
            />
          );
        })}
      </RowGroup>
    </BottomSheet>
  );
}
