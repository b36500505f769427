import type { ContentType } from '../types/codes';
import type { IconName } from './Icon';

export const CONTENT_TYPE_ICONS: Record<ContentType, IconName> = {
  text: 'text',
  url: 'link-variant',
  wifi: 'wifi',
  email: 'email-outline',
  phone: 'phone-outline',
  sms: 'message-text-outline',
  product: 'barcode',
  contact: 'account-outline',
  event: 'calendar-outline',
  geo: 'map-marker-outline',
  appLink: 'open-in-app',
};
