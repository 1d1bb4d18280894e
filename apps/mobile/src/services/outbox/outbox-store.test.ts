import { createFakePhone } from '../../../test/fake-phone.ts';
import { createAccountStorage } from '../session/account-storage.ts';
import { openOutboxStore } from './outbox-store.ts';

async function reopenWithRejection(rejection) {
  const storage = createAccountStorage(createFakePhone({}).services.storage, 'account');
  const store = await openOutboxStore(storage);
  await store.putWrites([{ collectionName: 'diary', id: 'entry', record: null, rejection }]);
  return (await openOutboxStore(storage)).getWrites();
}

it('keeps the rejection of a stored write', async () => {
  const writes = await reopenWithRejection('limitReached');

  expect(writes).toMatchObject([{ id: 'entry', rejection: 'limitReached' }]);
});

it('queues a stored write again if its rejection code is unknown', async () => {
  const writes = await reopenWithRejection('unknownCode');

  expect(writes).toMatchObject([{ id: 'entry', rejection: null }]);
});
