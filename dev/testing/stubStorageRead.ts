import type {FakeServices} from '../fakes/createFakeServices';

function rejectRead(): Promise<string> {
  return Promise.reject(new Error('The stubbed storage read failed.'));
}

/** Answers reads of the keys that match `keyPattern` with `readValue`. */
export function stubStorageRead(
  {storage}: FakeServices,
  keyPattern: RegExp,
  readValue = rejectRead,
) {
  const {getItem} = storage;
  return jest
    .spyOn(storage, 'getItem')
    .mockImplementation(key =>
      keyPattern.test(key) ? readValue() : getItem(key),
    );
}
