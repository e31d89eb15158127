import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { SPACING } from '../../ui/tokens';
import type { StoreResult } from './entitlement';
import { useStore } from './use-store';

const RESULT_NOTICES: Partial<Record<StoreResult, ComponentProps<typeof Notice>>> = {
  pending: {
    icon: Hourglass,
    title: 'Payment pending',
    message: 'Pro unlocks by itself as soon as Google Play confirms it.',
  },
  refused: {
    icon: CircleAlert,
    iconColor: 'error',
    title: 'The purchase did not go through',
    message: 'Check your payment method in Google Play.',
  },
  unavailable: {
    icon: CircleAlert,
    iconColor: 'warning',
    title: 'Store unavailable, try later',
    message: 'Google Play did not answer. Check your connection.',
  },
  'not-owned': {
    icon: CircleAlert,
    iconColor: 'warning',
    title: 'No purchase to restore',
    message: 'Use the Google account that bought Pro.',
  },
};

export function PurchaseControls(): ReactNode {
  const { displayPrice, isPriceLoading, runningAction, result, runAction, reloadPrice } = useStore();
  const notice = result && RESULT_NOTICES[result];
  const spacing = notice && { marginTop: SPACING.sm };
  return (
    <>
      {notice && <Notice background="surfaceElevated" {...notice} />}
      {displayPrice ? (
        <Button
          label={runningAction === 'buy' ? 'Waiting for Google Play' : `Unlock for ${displayPrice}`}
          isBusy={runningAction === 'buy'}
          isDisabled={result === 'pending'}
          onPress={() => runAction('buy')}
          style={spacing}
        />
      ) : (
        <Button
          label={isPriceLoading ? 'Getting the price' : 'Try again'}
          isBusy={isPriceLoading}
          onPress={reloadPrice}
          style={spacing}
        />
      )}
      <Button
        variant="text"
        label="Restore purchase"
        isBusy={runningAction === 'restore'}
        onPress={() => runAction('restore')}
      />
    </>
  );
}
