import { createPool } from './common/database.js';
import { createEncryption } from './common/encryption.js';
import { createDiskStorage } from './common/file-storage.js';
import { createLogger } from './common/logger.js';
import { parseConfig, releaseConfigSchema } from './config.js';
import { reencryptData } from './modules/key-rotation/key-rotation.service.js';

const config = parseConfig(releaseConfigSchema, process.env);
const pool = createPool(config.DATABASE_URL, createLogger(config.LOG_LEVEL), 1);
try {
  const { rowCount, fileCount } = await reencryptData({
    pool,
    encryption: createEncryption(config.ENCRYPTION_KEYS),
    fileStorage: await createDiskStorage(config.STORAGE_DIRECTORY),
  });
  console.log(`Re-encrypted ${rowCount} rows and ${fileCount} files.`);
} finally {
  await pool.end();
}
