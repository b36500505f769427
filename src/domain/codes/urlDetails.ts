import { URL } from 'whatwg-url-minimum';

import type { UrlPayload } from '../../types/payloads';
import { decodePercentEscapes } from './syntax/uriText';

export type UrlWarning = 'userName' | 'nonLatinHost' | 'ipAddress' | 'unencrypted';

export interface UrlDetails {
  /** The host name with its port. */
  host: string;
  userName: string;
  hasPassword: boolean;
  /** The decoded path. Empty for the root. */
  path: string;
  /** The decoded path, query and fragment. Empty for the root. */
  page: string;
  /** Most serious first. */
  warnings: UrlWarning[];
}

function decodeLocation(location: string): string {
  return location === '/' ? '' : decodePercentEscapes(location);
}

export function getUrlDetails(payload: UrlPayload): UrlDetails {
  const url = new URL(payload.url);
  const warnings: UrlWarning[] = [];
  if (url.username !== '' || url.password !== '') {
    warnings.push('userName');
  }
  if (/(^|\.)xn--/.test(url.hostname)) {
    warnings.push('nonLatinHost');
  }
  if (/^(\[.*\]|[\d.]+)$/.test(url.hostname)) {
    warnings.push('ipAddress');
  }
  if (url.protocol === 'http:') {
    warnings.push('unencrypted');
  }
  return {
    host: url.host,
    userName: decodePercentEscapes(url.username),
    hasPassword: url.password !== '',
    path: decodeLocation(url.pathname),
    page: decodeLocation(url.pathname + url.search + url.hash),
    warnings,
  };
}
