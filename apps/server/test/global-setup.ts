import { createNameSuffix, deleteTemporaryData } from './temporary-data.js';

/** Drops the databases of this run that a failed or timed-out test has left behind. */
export default function setUpTestRun() {
  const prefix = `klarblatt_test_${createNameSuffix()}`;
  process.env.TEST_DATA_PREFIX = prefix;
  return () => deleteTemporaryData(prefix);
}
