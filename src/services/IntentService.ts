import type { ContactPayload, EventPayload, WifiPayload } from '../types/payloads';

/** `unsupported`: the Android version, security type or passphrase rules out the system dialog. */
export type JoinNetworkOutcome = 'saved' | 'cancelled' | 'failed' | 'unsupported';

/** Hands content to another app. Each method rejects with `noHandler` when no app accepts it. */
export interface IntentService {
  /** Opens `uri` in an activity that accepts untrusted links. */
  openUri(uri: string): Promise<void>;
  searchWeb(query: string): Promise<void>;
  insertContact(contact: ContactPayload): Promise<void>;
  insertEvent(event: EventPayload): Promise<void>;
  joinNetwork(network: WifiPayload): Promise<JoinNetworkOutcome>;
  openWifiSettings(): Promise<void>;
  /** Opens the share sheet. Cancelling is not an error. */
  shareText(text: string): Promise<void>;
}
