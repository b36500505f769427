const DATABASE_PREFIX = 'quoin-';
const STORE_NAME = 'values';

export interface BrowserStorage {
  loadValue<Value>(key: string): Promise<Value | undefined>;
  saveValue(key: string, value: unknown): void;
}

function awaitRequest<Value>(request: IDBRequest<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

export async function openBrowserStorage(scenario: string): Promise<BrowserStorage> {
  const request = indexedDB.open(DATABASE_PREFIX + scenario);
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  const database = await awaitRequest(request);
  return {
    loadValue: (key) =>
      awaitRequest(database.transaction(STORE_NAME).objectStore(STORE_NAME).get(key)),
    saveValue(key, value) {
      const transaction = database.transaction(STORE_NAME, 'readwrite');
      transaction.objectStore(STORE_NAME).put(value, key);
      // An explicit commit completes even when the page reloads at once.
      transaction.commit();
    },
  };
}

/** The deletion completes when the page unloads and closes its connection. */
export function deleteBrowserStorage(scenario: string): void {
  indexedDB.deleteDatabase(DATABASE_PREFIX + scenario);
}
