export { addPharmacyQuantity, findPharmacyItem } from './pharmacy.repository';
export type { PharmacyItem } from './pharmacy.types';
