export const STOCK_UNITS = [
  'tablet',
  'capsule',
  'piece',
  'pack',
  'ml',
  'patch',
  'sachet',
  'puff',
  'iu',
] as const;
export type StockUnit = (typeof STOCK_UNITS)[number];

export interface PharmacyItemInput {
  name: string;
  pzn: string | null;
  /** Fractional after a dose of part of a unit. */
  quantity: number;
  /** A `StockUnit`; any other text is shown unchanged. */
  unit: string;
  /** The last day of validity, `yyyy-MM-dd`. */
  expiry: string | null;
  location: string | null;
  /** Taken doses of this medication reduce `quantity`. */
  medicationId: string | null;
}

export interface PharmacyItem extends PharmacyItemInput {
  id: string;
}

/** An item of the list: one on this phone or, with `ownerName`, one that a member shared. */
export interface StockEntry extends PharmacyItem {
  ownerName?: string;
}
