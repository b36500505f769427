import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { getUrlDetails } from '../../domain/codes/urlDetails';
import type { UrlPayload } from '../../types/payloads';

export function UrlNotices({ payload }: { payload: UrlPayload }): ReactNode {
  const { t } = useTranslation();
  const { warnings, userName } = getUrlDetails(payload);
  return warnings.map((warning) => (
    <Notice
      key={warning}
      title={t(`scan.urlWarnings.${warning}.title`)}
      message={t(`scan.urlWarnings.${warning}.message`, { userName, hostname: payload.hostname })}
    />
  ));
}
