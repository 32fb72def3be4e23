import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import {
  Environment,
  OfferDiscountType,
  OfferType,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { z } from 'zod';

import { Problem } from '../http/problem';
import { validate } from '../http/validate';
import type { AppStoreSettings } from '../settings';
import { StartError } from '../start-error';
import type { Purchase } from './entitlement';

// App Review buys in Sandbox against production servers. The library's other two environments
// skip the signature check, and must never be added.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

const transactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  appAccountToken: z.guid().optional(),
  purchaseDate: z.number(),
  expiresDate: z.number(),
  signedDate: z.number(),
});

/** One verified period of a subscription. */
export interface StorePurchase {
  subscriptionId: string;
  /** The account that the app named when it bought. */
  buyerId: string | undefined;
  purchase: Omit<Purchase, 'userId'>;
}

function readCertificate(file: string): Buffer {
  try {
    return new X509Certificate(readFileSync(file)).raw;
  } catch {
    throw new StartError(`APP_STORE_ROOT_FILES: ${file} is not a readable certificate.`);
  }
}

function toPurchase(transaction: JWSTransactionDecodedPayload, graceEnd?: number): StorePurchase {
  const { environment, offerType, offerDiscountType, revocationDate } = transaction;
  const given = validate(transaction, transactionSchema);
  return {
    subscriptionId: `${environment}-${given.originalTransactionId}`,
    buyerId: given.appAccountToken?.toLowerCase(),
    purchase: {
      id: `${environment}-${given.transactionId}`,
      isTrial:
        offerType === OfferType.INTRODUCTORY_OFFER && offerDiscountType === OfferDiscountType.FREE_TRIAL,
      startsAt: new Date(given.purchaseDate),
      expiresAt: new Date(given.expiresDate),
      graceEndsAt: graceEnd === undefined ? null : new Date(graceEnd),
      revoked: revocationDate !== undefined,
      signedAt: new Date(given.signedDate),
    },
  };
}

/** Checks what the App Store signed. */
export class AppStore {
  private readonly productId: string;
  private readonly verifiers: SignedDataVerifier[];

  constructor({ rootFiles, onlineChecks, bundleId, appId, productId }: AppStoreSettings) {
    const roots = rootFiles.map(readCertificate);
    this.productId = productId;
    this.verifiers = ENVIRONMENTS.map(
      (environment) => new SignedDataVerifier(roots, onlineChecks, environment, bundleId, appId),
    );
  }

  async readTransaction(signedTransaction: string): Promise<StorePurchase> {
    const transaction = await this.verify((verifier) =>
      verifier.verifyAndDecodeTransaction(signedTransaction),
    );
    if (transaction.productId !== this.productId) {
      throw new Problem(400, 'unknown_product', 'That purchase is not this app’s subscription.');
    }
    return toPurchase(transaction);
  }

  /** Null for a notification about anything but the subscription. */
  async readNotification(signedPayload: string): Promise<StorePurchase | null> {
    const { data } = await this.verify((verifier) => verifier.verifyAndDecodeNotification(signedPayload));
    const { signedTransactionInfo, signedRenewalInfo } = data ?? {};
    if (!signedTransactionInfo) return null;
    const transaction = await this.verify((verifier) =>
      verifier.verifyAndDecodeTransaction(signedTransactionInfo),
    );
    if (transaction.productId !== this.productId) return null;
    const renewal = signedRenewalInfo
      ? await this.verify((verifier) => verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo))
      : undefined;
    return toPurchase(transaction, renewal?.gracePeriodExpiresDate);
  }

  private async verify<Decoded>(
    decode: (verifier: SignedDataVerifier) => Promise<Decoded>,
  ): Promise<Decoded> {
    for (const verifier of this.verifiers) {
      try {
        return await decode(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
          throw new Problem(503, 'apple_unreachable', 'The App Store could not be reached. Try again.');
        }
      }
    }
    throw new Problem(400, 'invalid_receipt', 'The App Store did not sign this for this app.');
  }
}
