import { writeFile } from 'node:fs/promises';

import { createOpenApiDocument } from '../src/common/http/openapi.js';
import { accountEndpoints } from '../src/modules/accounts/accounts.schema.js';
import { authEndpoints } from '../src/modules/auth/auth.schema.js';
import { emailLinkEndpoints } from '../src/modules/email-link/email-link.schema.js';
import { householdEndpoints } from '../src/modules/households/households.schema.js';
import { importEndpoints } from '../src/modules/imports/imports.schema.js';
import { purchaseEndpoints } from '../src/modules/purchases/purchases.schema.js';
import { sharedItemEndpoints } from '../src/modules/shared-items/shared-items.schema.js';
import { systemEndpoints } from '../src/modules/system/system.schema.js';
import { translationEndpoints } from '../src/modules/translations/translations.schema.js';

const document = createOpenApiDocument(
  [
    systemEndpoints,
    authEndpoints,
    emailLinkEndpoints,
    accountEndpoints,
    purchaseEndpoints,
    translationEndpoints,
    importEndpoints,
    householdEndpoints,
    sharedItemEndpoints,
  ].flatMap(Object.values),
);
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
