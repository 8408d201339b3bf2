import { createFakeBilling } from '../dev/fakes/fakeBilling';

export const createSucceedingBilling = () => createFakeBilling({ purchaseOutcome: 'purchased' });

export const createCancellingBilling = () => createFakeBilling({ purchaseOutcome: 'cancelled' });

export const createFailingBilling = () => createFakeBilling({ purchaseOutcome: 'failed' });

export const createPendingBilling = () => createFakeBilling({ purchaseOutcome: 'pending' });
