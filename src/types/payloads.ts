export interface TextPayload {
  contentType: 'text';
  text: string;
}

export interface UrlPayload {
  contentType: 'url';
  url: string;
  hostname: string;
}

export type WifiSecurity = 'WPA' | 'WEP' | 'nopass' | 'SAE' | 'EAP';

export interface WifiPayload {
  contentType: 'wifi';
  ssid: string;
  security: WifiSecurity;
  password: string | null;
  hidden: boolean;
}

export interface EmailPayload {
  contentType: 'email';
  /** One address, or several separated by commas. */
  emailAddress: string;
  subject: string | null;
  body: string | null;
}

export interface PhonePayload {
  contentType: 'phone';
  phoneNumber: string;
}

export interface SmsPayload {
  contentType: 'sms';
  phoneNumber: string;
  message: string | null;
}

export interface ProductPayload {
  contentType: 'product';
  gtin: string;
}

export interface ContactPayload {
  contentType: 'contact';
  name: string | null;
  organization: string | null;
  jobTitle: string | null;
  phoneNumbers: string[];
  emailAddresses: string[];
  postalAddress: string | null;
  website: string | null;
  note: string | null;
}

export interface EventPayload {
  contentType: 'event';
  title: string | null;
  location: string | null;
  description: string | null;
  /** Epoch milliseconds. Local midnight for an all-day event. */
  startsAt: number;
  /** Epoch milliseconds, exclusive. */
  endsAt: number | null;
  isAllDay: boolean;
}

export interface GeoPayload {
  contentType: 'geo';
  latitude: number;
  longitude: number;
  query: string | null;
}

export interface AppLinkPayload {
  contentType: 'appLink';
  scheme: string;
  uri: string;
}

export type Payload =
  | TextPayload
  | UrlPayload
  | WifiPayload
  | EmailPayload
  | PhonePayload
  | SmsPayload
  | ProductPayload
  | ContactPayload
  | EventPayload
  | GeoPayload
  | AppLinkPayload;
