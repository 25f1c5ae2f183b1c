import { Counter, Histogram, Registry } from 'prom-client';

/** Labels hold operation ids and error codes, never an account or user content. */
export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<'operation' | 'status'>;
  jobDuration: Histogram<'outcome'>;
  jobFailures: Counter<'error_code'>;
  sweepFailures: Counter<'step'>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestDuration: new Histogram({
      name: 'klarblatt_http_request_duration_seconds',
      help: 'Time to answer an API request',
      labelNames: ['operation', 'status'],
      buckets: [0.005, 0.025, 0.1, 0.5, 2, 10],
      registers,
    }),
    jobDuration: new Histogram({
      name: 'klarblatt_job_duration_seconds',
      help: 'Time that a worker spent on a translation job',
      labelNames: ['outcome'],
      buckets: [0.25, 1, 5, 15, 30, 60, 120, 300, 600],
      registers,
    }),
    jobFailures: new Counter({
      name: 'klarblatt_job_failures_total',
      help: 'Translation jobs that failed and were refunded',
      labelNames: ['error_code'],
      registers,
    }),
    sweepFailures: new Counter({
      name: 'klarblatt_sweep_failures_total',
      help: 'Sweep steps that failed',
      labelNames: ['step'],
      registers,
    }),
  };
}
