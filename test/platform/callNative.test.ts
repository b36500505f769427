import { callNative } from '../../src/platform/callNative';
import { SERVICE_ERROR_CODES, ServiceError } from '../../src/services/ServiceError';
import { createNativeError } from './support/nativeLauncherMock';

describe('callNative', () => {
  it.each(SERVICE_ERROR_CODES)('keeps the native code %s', async (code) => {
    const result = callNative(() => Promise.reject(createNativeError(code, 'Reason')), 'noHandler');

    await expect(result).rejects.toMatchObject({ code, message: 'Reason' });
  });

  it("replaces a library's code with the default code", async () => {
    const result = callNative(() => Promise.reject(createNativeError('ENOENT')), 'fileUnreadable');

    await expect(result).rejects.toMatchObject({ code: 'fileUnreadable' });
  });

  it.each([undefined, null, 'text'])(
    'maps the rejection %p to systemCallFailed',
    async (reason) => {
      const result = callNative(() => Promise.reject(reason));

      await expect(result).rejects.toMatchObject({ code: 'systemCallFailed' });
    },
  );

  it('converts a synchronous exception to a rejection', async () => {
    const result = callNative(() => {
      throw new TypeError('Module is not linked');
    });

    await expect(result).rejects.toBeInstanceOf(ServiceError);
  });
});
