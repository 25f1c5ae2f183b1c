export { PackageScanner, type ScannedPackage } from './package-scanner';
export { listMissingPageNumbers } from './plan-pages';
export { PlanScanner } from './plan-scanner';
export * from './plan.types';
export { getProductForm, type ProductForm } from './product-form';
export { splitFinalStrength, splitProductLabel, type ProductLabel } from './product-label';
export { findProduct, saveProductLabel, type KnownProduct } from './pzn/products.repository';
