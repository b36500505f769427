import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { PayloadFields } from '../../components/PayloadFields';
import { RecordHeaderActions } from '../../components/RecordHeaderActions';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { parsePayload } from '../../domain/codes/parsePayload';
import { containsSecret } from '../../domain/codes/payloadSummary';
import type { ScreenProps } from '../../navigation/routes';
import { RawValueCard } from './RawValueCard';
import { ResultActions } from './ResultActions';
import { ResultHeading } from './ResultHeading';
import { UrlNotices } from './UrlNotices';

export function ScanResultScreen({ route }: ScreenProps<'ScanResult'>): ReactNode {
  const { t } = useTranslation();
  const { record, saveStatus } = route.params;
  const { rawValue, format } = record;
  const payload = useMemo(() => parsePayload(rawValue, format), [rawValue, format]);
  const [isPasswordVisible, setIsPasswordVisible] = useState(true);
  const isBinary = rawValue === '';

  return (
    <Screen
      title={t('scan.resultTitle')}
      headerActions={<RecordHeaderActions record={record} isSaved={saveStatus === 'saved'} />}
      footer={!isBinary && <ResultActions payload={payload} rawValue={rawValue} />}
    >
      <ScrollBody>
        <ResultHeading record={record} payload={payload} />
        {saveStatus === 'failed' && (
          <Notice title={t('scan.notSaved.title')} message={t('scan.notSaved.message')} />
        )}
        {payload.contentType === 'url' && <UrlNotices payload={payload} />}
        {payload.contentType !== 'text' && (
          <PayloadFields
            payload={payload}
            isPasswordVisible={isPasswordVisible}
            onPasswordVisibilityChange={setIsPasswordVisible}
          />
        )}
        {isBinary ? (
          <Notice title={t('codes.binary.noticeTitle')} message={t('codes.binary.message')} />
        ) : (
          <RawValueCard
            rawValue={rawValue}
            isSensitive={containsSecret(payload)}
            isPasswordVisible={isPasswordVisible}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
