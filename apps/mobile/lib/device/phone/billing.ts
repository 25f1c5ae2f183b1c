import { AppError } from '@/lib/app-error';

import type { Billing } from '../billing.types';

/** For a platform on which the app cannot sell credits. */
const unavailableBilling: Billing = {
  getProducts: () => Promise.resolve([]),
  buy: (productId) =>
    Promise.reject(
      new AppError('store_unavailable', `No store sells ${productId} on this platform`),
    ),
  restore: () => Promise.resolve([]),
};

export function createPhoneBilling(): Billing {
  return unavailableBilling;
}
