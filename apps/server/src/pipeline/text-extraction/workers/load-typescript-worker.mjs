// Worker entry for running from source. Threads inherit neither tsx's nor Vitest's module loader.
// A compiled build starts its workers directly and does not contain this file.
import { workerData } from 'piscina';
import { register } from 'tsx/esm/api';

register();

export default import(workerData.moduleUrl).then((workerModule) => workerModule.default);
