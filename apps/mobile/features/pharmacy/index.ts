export { EditPharmacyItemScreen } from './form/edit-item-screen';
export { NewPharmacyItemScreen, ScanPharmacyItemScreen } from './form/new-item-screen';
export { PharmacyScreen } from './list/pharmacy-screen';
export { usePharmacySummary } from './pharmacy.queries';
export { addPharmacyQuantity, findPharmacyItem, insertPharmacyItem } from './pharmacy.repository';
