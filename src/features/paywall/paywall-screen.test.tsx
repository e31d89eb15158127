import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressText } from '../../../test/support/actions';
import { advanceTime, renderApp } from '../../../test/support/render-app';
import { createTestServices } from '../../../test/support/test-services';
import { hasProAccess } from '../../db/access';
import { STORE_TIMEOUT_MS } from './entitlement';

const BUY_LABEL = 'Unlock for $4.99';

async function openPaywall(billingState = {}) {
  const services = await createTestServices();
  Object.assign(services.billing, billingState);
  await renderApp(services, '/paywall');
  return services;
}

test('unlocks and acknowledges a purchase', async () => {
  const { database, billing } = await openPaywall();

  await pressText(BUY_LABEL);

  expect([hasProAccess(database), billing.ownedPurchase.isAcknowledged]).toEqual([true, true]);
});

test('buys once when Buy is pressed twice', async () => {
  const { billing } = await openPaywall();

  fireEvent.press(screen.getByText(BUY_LABEL));
  await pressText(BUY_LABEL);

  expect(billing.purchaseCount).toBe(1);
});

test('shows no message after a cancelled purchase', async () => {
  await openPaywall({ purchaseOutcome: 'cancelled' });

  await pressText(BUY_LABEL);

  expect(screen.getByText(BUY_LABEL)).toBeOnTheScreen();
  expect(screen.queryByText(/did not go through|unavailable|pending/)).toBeNull();
});

test.each([
  { purchaseOutcome: 'refused', expectedTitle: 'The purchase did not go through' },
  { purchaseOutcome: 'pending', expectedTitle: 'Payment pending' },
])('stays free and explains a $purchaseOutcome purchase', async ({ purchaseOutcome, expectedTitle }) => {
  const { database } = await openPaywall({ purchaseOutcome });

  await pressText(BUY_LABEL);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(hasProAccess(database)).toBe(false);
});

test('unlocks when a pending payment completes', async () => {
  const { billing } = await openPaywall({ purchaseOutcome: 'pending' });
  await pressText(BUY_LABEL);

  act(() => void billing.recordPurchase('purchased'));

  expect(await screen.findByText('Pro is unlocked')).toBeOnTheScreen();
});

test('shows a payment that is pending since an earlier launch', async () => {
  await openPaywall({ ownedPurchase: { token: 'earlier', state: 'pending', isAcknowledged: false } });

  expect(screen.getByText('Payment pending')).toBeOnTheScreen();
});

test('offers the purchase again after a pending payment is declined', async () => {
  const { billing, lifecycle } = await openPaywall({ purchaseOutcome: 'pending' });
  await pressText(BUY_LABEL);

  billing.ownedPurchase = null;
  act(() => lifecycle.enterForeground());
  await advanceTime();

  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

test('reports an unresponsive store after the timeout', async () => {
  await openPaywall({ availability: 'unresponsive' });

  await advanceTime(STORE_TIMEOUT_MS);

  expect(screen.getByText('Store unavailable, try later')).toBeOnTheScreen();
});

test('shows the price after Try again once the store is back', async () => {
  const { billing } = await openPaywall({ availability: 'unreachable' });
  billing.availability = 'available';

  await pressText('Try again');

  expect(screen.getByText(BUY_LABEL)).toBeOnTheScreen();
});

test('restores a purchase', async () => {
  const { billing } = await openPaywall();
  billing.ownedPurchase = { token: 'earlier', state: 'purchased', isAcknowledged: true };

  await pressText('Restore purchase');

  expect(screen.getByText('Pro is unlocked')).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  await openPaywall();

  await pressText('Restore purchase');

  expect(screen.getByText('No purchase to restore')).toBeOnTheScreen();
});

test('unlocks and acknowledges at the next launch when the app died after the purchase', async () => {
  const services = await createTestServices();
  services.billing.recordPurchase('purchased');

  await renderApp(services);

  expect([hasProAccess(services.database), services.billing.ownedPurchase.isAcknowledged]).toEqual([
    true,
    true,
  ]);
});
