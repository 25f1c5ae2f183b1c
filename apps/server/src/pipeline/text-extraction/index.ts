export { createTextExtractor } from './text-extractor.js';
export { MAX_PAGE_COUNT } from './files/file-limits.js';
