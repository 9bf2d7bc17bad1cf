import { z } from 'zod';

import { type EntitlementResponse, verifyReceipt } from '../api';
import type { Client } from '../api/client';
import { getErrorCode } from '../libs/utils/error.utils';
import type { Billing, ProductId } from './billing.types';
import type { CrashReporter, KeyValueStorage } from './device.types';
import { createUserRecord, type UserRecord } from './user-storage.service';

// A user has at most one pending purchase of each kind: buying again while one
// is pending verifies that one and does not charge twice.
const PURCHASE_KINDS = ['subscription', 'credit'] as const;
type PurchaseKind = (typeof PURCHASE_KINDS)[number];

const REFUSAL_CODES = ['invalid_receipt', 'transaction_conflict'];

interface VerificationContext {
  client: Client;
  storage: KeyValueStorage;
  userId: string;
}

interface PurchaseContext extends VerificationContext {
  billing: Billing;
  crashReporter: CrashReporter;
}

export type PurchaseOutcome =
  | { status: 'verified'; entitlement: EntitlementResponse }
  | { status: 'cancelled' | 'unavailable' };

/** Whether the server refused the receipt, so that a retry cannot succeed. */
export const isReceiptRefusal = (error: unknown): boolean =>
  REFUSAL_CODES.includes(getErrorCode(error));

const createReceiptRecord = (
  { storage, userId }: VerificationContext,
  kind: PurchaseKind,
): UserRecord<string | null> =>
  createUserRecord({
    storage,
    userId,
    name: `pending-${kind}-receipt`,
    version: 1,
    schema: z.string().nullable(),
  });

const sendReceipt = async (
  client: Client,
  receipt: string,
): Promise<EntitlementResponse> =>
  (await verifyReceipt({ client, body: { receipt } })).data;

/** Sends `receipt`, and clears `record` once the server accepts or refuses it. */
const verifyPendingReceipt = async (
  client: Client,
  record: UserRecord<string | null>,
  receipt: string,
): Promise<EntitlementResponse> => {
  const clearRecord = async (): Promise<void> => {
    // A newer purchase may have replaced the receipt during the request.
    if ((await record.read()) === receipt) {
      await record.write(null);
    }
  };

  try {
    const entitlement = await sendReceipt(client, receipt);
    await clearRecord();
    return entitlement;
  } catch (error) {
    if (isReceiptRefusal(error)) {
      await clearRecord();
    }
    throw error;
  }
};

/** Buys `productId`. Its receipt stays on the device until it is verified. */
export const purchaseProduct = async (
  context: PurchaseContext,
  productId: ProductId,
): Promise<PurchaseOutcome> => {
  const { billing, client, crashReporter } = context;
  const kind = productId === 'single_flip' ? 'credit' : 'subscription';
  const record = createReceiptRecord(context, kind);

  let receipt = await record.read();
  if (receipt === null) {
    const result = await billing.purchase(productId);
    if (result.status !== 'purchased') {
      return result;
    }
    receipt = result.receipt;
    // The user has paid, so a storage failure must not prevent verification.
    await record
      .write(receipt)
      .catch(error => crashReporter.captureError(error));
  }
  const entitlement = await verifyPendingReceipt(client, record, receipt);
  return { status: 'verified', entitlement };
};

/**
 * Verifies the purchases that an earlier attempt left pending. Returns null
 * when none was applied, and rejects when one stays pending.
 */
export const verifyPendingPurchases = async (
  context: VerificationContext,
): Promise<EntitlementResponse | null> => {
  let entitlement: EntitlementResponse | null = null;
  for (const kind of PURCHASE_KINDS) {
    const record = createReceiptRecord(context, kind);
    const receipt = await record.read();
    if (receipt === null) {
      continue;
    }
    try {
      entitlement = await verifyPendingReceipt(context.client, record, receipt);
    } catch (error) {
      if (!isReceiptRefusal(error)) {
        throw error;
      }
    }
  }
  return entitlement;
};

/**
 * Verifies every receipt that the store holds. Returns null when it holds none.
 * A refused receipt is an error only when no subscription was restored.
 */
export const restorePurchases = async ({
  billing,
  client,
}: PurchaseContext): Promise<EntitlementResponse | null> => {
  let entitlement: EntitlementResponse | null = null;
  let refusal: unknown = null;
  for (const receipt of await billing.restore()) {
    try {
      entitlement = await sendReceipt(client, receipt);
    } catch (error) {
      if (!isReceiptRefusal(error)) {
        throw error;
      }
      refusal = error;
    }
  }
  if (refusal && entitlement?.tier !== 'plus') {
    throw refusal;
  }
  return entitlement;
};
