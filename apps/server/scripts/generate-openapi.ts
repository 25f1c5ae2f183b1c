import { writeFile } from 'node:fs/promises';

import { createOpenApiDocument } from '../src/common/http/openapi.js';
import { ROUTES } from '../src/router.js';

const document = createOpenApiDocument(ROUTES.map(({ endpoint }) => endpoint));
const outputUrl = new URL('../openapi.json', import.meta.url);
await writeFile(outputUrl, `${JSON.stringify(document, null, 2)}\n`);
