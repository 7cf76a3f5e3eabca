import { chooseOption } from '@plumjar/mobile-app/components';

/** Stands in for a store's payment sheet. The developer chooses how the payment ends. */
export function requestTestPayment(plan) {
  return chooseOption({
    title: 'Test store',
    message: `Plus, ${plan}. Nothing is charged.`,
    options: [
      { value: 'approved', label: 'Approve payment' },
      { value: 'declined', label: 'Decline payment', isDestructive: true },
    ],
  });
}
