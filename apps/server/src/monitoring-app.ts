import express, { type Express } from 'express';
import { collectDefaultMetrics, Gauge } from 'prom-client';

import { pingDatabase } from './common/database.js';
import type { Dependencies } from './dependencies.js';
import { getQueueStatistics } from './modules/translations/jobs.repository.js';

/** Serves `/metrics` and `/health` without authentication, so it needs a port of its own. */
export function createMonitoringApp({
  pool,
  logger,
  metrics: { registry },
}: Dependencies): Express {
  const createGauge = (name: string, help: string): Gauge =>
    new Gauge({ name: `klarblatt_${name}`, help, registers: [registry] });
  const queuedJobs = createGauge('jobs_queued', 'Jobs that wait for any worker');
  const processingJobs = createGauge('jobs_processing', 'Jobs that any worker has started');
  const queueAge = createGauge('queue_age_seconds', 'Waiting time of the oldest queued job');
  const databaseUp = createGauge('database_up', '1 if the database answered during this scrape');
  const poolWaiting = createGauge('database_pool_waiting', 'Queries that wait for a connection');
  const peakMemory = createGauge('peak_memory_bytes', 'Highest resident memory since the start');
  collectDefaultMetrics({ register: registry });

  async function updateGauges(): Promise<void> {
    poolWaiting.set(pool.waitingCount);
    peakMemory.set(process.resourceUsage().maxRSS * 1024);
    try {
      const statistics = await getQueueStatistics(pool);
      queuedJobs.set(statistics.queuedCount);
      processingJobs.set(statistics.processingCount);
      queueAge.set(statistics.queueAgeSeconds);
      databaseUp.set(1);
    } catch (err) {
      logger.error({ err }, 'Queue statistics failed');
      databaseUp.set(0);
    }
  }

  return express()
    .get('/metrics', async (_request, response) => {
      await updateGauges();
      response.type(registry.contentType).end(await registry.metrics());
    })
    .get('/health', async (_request, response) => {
      try {
        await pingDatabase(pool);
        response.json({ status: 'ok' });
      } catch (err) {
        logger.error({ err }, 'Health check failed');
        response.status(503).json({ status: 'database_unavailable' });
      }
    });
}
