import type { Account } from '@/stores/account';

import type { Billing } from './billing';

/** Only iPhones and iPads have the App Store: see the `.ios` file. */
export const appStoreBilling: (
  account: Pick<Account, 'api' | 'userId'>,
  productId: string,
) => Billing | null = () => null;
