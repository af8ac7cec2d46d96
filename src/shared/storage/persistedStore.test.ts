import {createFakeKeyValueStorage} from '../../../dev/fakes/storage';
import {StorageWriteError} from './documents';
import {loadPersistedStore} from './persistedStore';

function appendItem(item) {
  return ({items}) => ({items: [...items, item]});
}

async function createListStore() {
  const persistence = {storage: createFakeKeyValueStorage(), onWriteError: jest.fn()};
  const loadStore = () => loadPersistedStore(persistence, 'list', {items: []});
  return {...persistence, store: await loadStore(), loadStore};
}

it('publishes a commit only after it is written', async () => {
  const {store} = await createListStore();

  const commit = store.commitState(appendItem('step'));
  expect(store.getState().items).toEqual([]);

  await commit;
  expect(store.getState().items).toEqual(['step']);
});

it('discards a commit whose write fails, and accepts the next one', async () => {
  const {store, storage} = await createListStore();
  storage.setWriteFailure(true);
  await expect(store.commitState(appendItem('first'))).rejects.toThrow(StorageWriteError);
  storage.setWriteFailure(false);

  await store.commitState(appendItem('second'));

  expect(store.getState().items).toEqual(['second']);
});

it('keeps an update whose write fails, and reports the failure', async () => {
  const {store, storage, onWriteError} = await createListStore();
  storage.setWriteFailure(true);

  await store.updateState(appendItem('poll'));

  expect(store.getState().items).toEqual(['poll']);
  expect(onWriteError).toHaveBeenCalledTimes(1);
});

it('saves an update that arrives while a commit is being written', async () => {
  const {store, loadStore} = await createListStore();
  const commit = store.commitState(appendItem('step'));
  await Promise.resolve();

  await Promise.all([commit, store.updateState(appendItem('poll'))]);

  expect((await loadStore()).getState().items).toEqual(['poll', 'step']);
});
