export type ProductId = 'plus_monthly' | 'plus_yearly' | 'single_flip';

export interface Product {
  id: ProductId;
  priceGBP: number;
  /** Null when the product has no free trial. */
  trialDays: number | null;
}

export type PurchaseResult =
  | { status: 'purchased'; receipt: string }
  | { status: 'cancelled' }
  | { status: 'unavailable' };

/** The app store. `getProducts`, `purchase` and `restore` reject on a store error. */
export interface Billing {
  /** An empty list means that purchases are unavailable. */
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Returns the receipts of earlier purchases. */
  restore(): Promise<string[]>;
  /** Returns the URL of the store's subscription management page. */
  manageUrl(): string;
}
