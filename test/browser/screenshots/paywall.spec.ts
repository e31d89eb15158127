import { captureScreenshots } from '../capture-screenshots';
import { pressButton, runCommand } from '../preview';

const BUY_LABEL = 'Unlock for $4.99';

function afterCommand(command, text) {
  async function prepare(page) {
    await runCommand(page, command);
    await page.getByText('Unlock to keep all games').click();
  }
  return { scenario: 'free', prepare, text };
}

function afterPress(command, buttonLabel, text) {
  async function prepare(page) {
    await page.getByText('Unlock to keep all games').click();
    await page.getByText(BUY_LABEL).waitFor();
    await runCommand(page, command);
    await pressButton(page, buttonLabel);
  }
  return { scenario: 'free', prepare, text };
}

captureScreenshots('paywall', {
  'price-loading': afterCommand('Store does not answer', 'Getting the price'),
  price: afterCommand('Store grants purchases', BUY_LABEL),
  'store-unavailable': afterCommand('Store unreachable', 'Store unavailable, try later'),
  purchasing: afterPress('Store does not answer', BUY_LABEL, 'Waiting for Google Play'),
  pending: afterPress('Payments stay pending', BUY_LABEL, 'Payment pending'),
  unlocked: afterPress('Store grants purchases', BUY_LABEL, 'Pro is unlocked'),
  refused: afterPress('Store refuses purchases', BUY_LABEL, 'did not go through'),
  'nothing-to-restore': afterPress('Store grants purchases', 'Restore purchase', 'No purchase to restore'),
});
