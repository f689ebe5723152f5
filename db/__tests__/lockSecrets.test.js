import { getPinStatus, savePin, verifyPin } from '@/db/repositories/lockSecrets';
import { createFakeAdapters } from '@/test/fakes/createFakeAdapters';
import { SimulatedError } from '@/test/SimulatedError';

async function createAdaptersInLockout({ pin, lockoutDeadlineMs }) {
  const adapters = await createFakeAdapters();
  await savePin(adapters, pin);
  const attempts = { failureCount: 0, lockoutDeadlineMs };
  adapters.secureStore.items.set('pinAttempts', JSON.stringify(attempts));
  return adapters;
}

describe('savePin', () => {
  it('stores only the salt and the SHA-256 hash of the salt and PIN', async () => {
    const adapters = await createFakeAdapters();
    adapters.crypto.createSalt = async () => 'a1b2';

    await savePin(adapters, '2580');

    expect(JSON.parse(adapters.secureStore.items.get('pinCredential'))).toEqual({
      salt: 'a1b2',
      hash: 'd453795b6374bde4a79b0ec1068bb0b0206a3af83d782b1afda865e02221cd94',
    });
  });

  it('discards the lockout of an earlier PIN', async () => {
    const adapters = await createAdaptersInLockout({ pin: '2580', lockoutDeadlineMs: 30_000 });

    await savePin(adapters, '1379');

    expect(await getPinStatus(adapters, 0)).toMatchObject({ lockoutSeconds: 0 });
  });
});

describe('verifyPin', () => {
  it('refuses the correct PIN during a lockout', async () => {
    const adapters = await createAdaptersInLockout({ pin: '2580', lockoutDeadlineMs: 30_000 });

    expect(await verifyPin(adapters, '2580', 29_999)).toBe(false);
  });

  it('accepts the correct PIN at the lockout deadline', async () => {
    const adapters = await createAdaptersInLockout({ pin: '2580', lockoutDeadlineMs: 30_000 });

    expect(await verifyPin(adapters, '2580', 30_000)).toBe(true);
  });

  it('resets the failure count after the correct PIN', async () => {
    const adapters = await createFakeAdapters();
    await savePin(adapters, '0042');
    await verifyPin(adapters, '1111', 0);

    await verifyPin(adapters, '0042', 0);

    expect(await getPinStatus(adapters, 0)).toMatchObject({ failureCount: 0 });
  });

  it('rejects the correct PIN when the attempt cannot be counted', async () => {
    const adapters = await createFakeAdapters();
    await savePin(adapters, '2580');
    adapters.secureStore.setItem.mockRejectedValueOnce(new SimulatedError('setItem failed'));

    await expect(verifyPin(adapters, '2580', 0)).rejects.toThrow('setItem failed');
  });
});
