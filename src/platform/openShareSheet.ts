// Metro does not defer a default import, so this one has a module of its own.
import Share, { type ShareOptions } from 'react-native-share';

import { ServiceError } from '../services/ServiceError';

/** The library's message for ActivityNotFoundException. */
const NO_HANDLER_MESSAGE = 'not_available';

export async function openShareSheet(options: ShareOptions): Promise<void> {
  try {
    await Share.open({ ...options, failOnCancel: false });
  } catch (error) {
    if (error instanceof Error && error.message === NO_HANDLER_MESSAGE) {
      throw new ServiceError('noHandler', 'No activity handles ACTION_SEND');
    }
    throw error;
  }
}
