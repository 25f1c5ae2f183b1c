export {
  cancelMessage,
  enqueueMessage,
  listEntries,
  type OutboxEntry,
  type OutboxMessage,
} from './outbox.repository';
export { startOutbox, type Outbox } from './start-outbox';
