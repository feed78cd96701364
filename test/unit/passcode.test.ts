import { checkPasscode, getPasscodeStatus, normalizePasscode, savePasscode } from '@/src/features/lock/lib/passcode';
import { CREDENTIAL_KEY, readAttempts, readCredential } from '@/src/features/lock/lib/passcodeStorage';

import { createFakeClock } from '../fakes/clock';
import { nodeCryptography } from '../fakes/cryptography';
import { createFakeLockServices } from '../fakes/lockServices';

const DAY_MS = 86_400_000;

/** Returns services with the passcode 1234, after `failedAttemptCount` wrong ones. */
async function createServices(failedAttemptCount = 0) {
  const services = { ...createFakeLockServices(), clock: createFakeClock(), cryptography: { ...nodeCryptography } };
  await savePasscode(services, '1234');
  for (let attempt = 0; attempt < failedAttemptCount; attempt++) await checkPasscode(services, '9999');
  return services;
}

test.each([
  ['۱۲۳۴', '1234'],
  ['١٢٣٤', '1234'],
  ['0a0 07', '0007'],
  ['123456', '1234'],
])('normalizes %j to %j', (text, expectedPasscode) => {
  expect(normalizePasscode(text)).toBe(expectedPasscode);
});

describe('savePasscode', () => {
  test('stores only a salt and the salted SHA-256 hash', async () => {
    const { secureStore } = await createServices();
    const item = JSON.parse(secureStore.items.get(CREDENTIAL_KEY)!);
    expect(item).toEqual({ salt: item.salt, hash: await nodeCryptography.computeSha256(`${item.salt}:1234`) });
  });

  test('gives the same passcode a different hash each time', async () => {
    const services = await createServices();
    const firstCredential = await readCredential(services.secureStore);
    await savePasscode(services, '1234');
    expect((await readCredential(services.secureStore))!.hash).not.toBe(firstCredential!.hash);
  });

  test('rejects a write that resolves without writing', async () => {
    const services = await createServices();
    services.secureStore.writeFailure = 'silent';
    await expect(savePasscode(services, '5678')).rejects.toThrow('did not return the passcode hash');
  });

  test('keeps the previous passcode if the new hash cannot be read back', async () => {
    const services = await createServices();
    const { getItem } = services.secureStore;
    jest.spyOn(services.secureStore, 'getItem').mockImplementationOnce(getItem).mockRejectedValueOnce(new Error());
    await expect(savePasscode(services, '5678')).rejects.toThrow('did not return the passcode hash');
    expect(await checkPasscode(services, '1234')).toEqual({ kind: 'correct' });
  });
});

describe('the attempt limit', () => {
  test('counts the remaining attempts down', async () => {
    const services = await createServices(2);
    expect(await checkPasscode(services, '9999')).toEqual({ kind: 'incorrect', remainingAttemptCount: 2 });
  });

  test('starts a 30-second lockout on the fifth wrong passcode', async () => {
    const services = await createServices(4);
    expect(await checkPasscode(services, '9999')).toEqual({ kind: 'lockedOut', remainingMs: 30_000 });
  });

  test('starts no lockout if the fifth passcode is correct', async () => {
    const services = await createServices(4);
    expect(await checkPasscode(services, '1234')).toEqual({ kind: 'correct' });
    expect(await checkPasscode(services, '9999')).toEqual({ kind: 'incorrect', remainingAttemptCount: 4 });
  });

  test('refuses the correct passcode until the lockout ends', async () => {
    const services = await createServices(5);
    services.clock.advanceTime(29_999);
    expect(await checkPasscode(services, '1234')).toEqual({ kind: 'lockedOut', remainingMs: 1 });
  });

  test('allows five more attempts after the lockout', async () => {
    const services = await createServices(5);
    services.clock.advanceTime(30_000);
    expect(await checkPasscode(services, '9999')).toEqual({ kind: 'incorrect', remainingAttemptCount: 4 });
  });

  test('stores an attempt before checking it', async () => {
    const services = await createServices();
    let failedCountAtCheck = 0;
    services.cryptography.computeSha256 = async (text) => {
      failedCountAtCheck = (await readAttempts(services.secureStore)).failedCount;
      return nodeCryptography.computeSha256(text);
    };
    await checkPasscode(services, '1234');
    expect(failedCountAtCheck).toBe(1);
  });

  test('checks no passcode whose attempt cannot be stored', async () => {
    const services = await createServices();
    services.secureStore.writeFailure = 'rejection';
    expect(await checkPasscode(services, '1234')).toEqual({ kind: 'storeUnavailable' });
  });

  test('does not restart an ended lockout when the clock is set back', async () => {
    const services = await createServices(5);
    services.clock.advanceTime(30_000);
    await getPasscodeStatus(services);
    services.clock.advanceTime(-DAY_MS);
    expect(await getPasscodeStatus(services)).toEqual({ kind: 'ready' });
  });
});

test.each(['', 'not JSON', '{"salt":"a"}'])('treats the stored credential %j as a missing hash', async (item) => {
  const services = await createServices();
  services.secureStore.items.set(CREDENTIAL_KEY, item);
  expect(await checkPasscode(services, '1234')).toEqual({ kind: 'hashMissing' });
});
