export { FromReportScreen } from './from-report-screen';
export { ScanPackageScreen } from './scan-package-screen';
export { ScanPlanScreen } from './scan-plan-screen';
