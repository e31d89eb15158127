import { createTestServices } from '../../../test/support/test-services';
import { hasProAccess } from '../../db/access';
import { buyUnlock, restorePurchase } from './entitlement';

test('keeps the cached entitlement while the store is unreachable', async () => {
  const services = await createTestServices({ isPro: true });
  services.billing.availability = 'unreachable';

  await restorePurchase(services);

  expect(hasProAccess(services.database)).toBe(true);
});

test('removes the entitlement after a successful query without it', async () => {
  const services = await createTestServices({ isPro: true });
  services.billing.ownedPurchase = null;

  await restorePurchase(services);

  expect(hasProAccess(services.database)).toBe(false);
});

test('keeps a purchase that completes while an earlier query is running', async () => {
  const services = await createTestServices();
  jest.spyOn(services.billing, 'restore').mockImplementation(async () => {
    await buyUnlock(services);
    return null;
  });

  await restorePurchase(services);

  expect(hasProAccess(services.database)).toBe(true);
});

test('unlocks even when the acknowledgement fails', async () => {
  const services = await createTestServices();
  jest.spyOn(services.billing, 'acknowledge').mockRejectedValue(new Error('service-disconnected'));

  expect(await buyUnlock(services)).toBe('unlocked');
});
