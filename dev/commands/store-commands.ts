import type { Commands } from './command';

export const STORE_COMMANDS: Commands = {
  'Store grants purchases': ({ billing }) =>
    Object.assign(billing, { availability: 'available', purchaseOutcome: 'purchased' }),
  'Store refuses purchases': ({ billing }) => (billing.purchaseOutcome = 'refused'),
  'Payments stay pending': ({ billing }) => (billing.purchaseOutcome = 'pending'),
  'Complete the payment': ({ billing }) => billing.recordPurchase('purchased'),
  'Store unreachable': ({ billing }) => (billing.availability = 'unreachable'),
  'Store does not answer': ({ billing }) => (billing.availability = 'unresponsive'),
  'Refund the purchase': ({ billing, lifecycle }) => {
    billing.ownedPurchase = null;
    lifecycle.enterForeground();
  },
};
