import { defineRoute } from '../../common/http/route.js';
import { translationEndpoints } from './translations.schema.js';
import {
  deleteTranslation,
  downloadFile,
  getTranslation,
  listTranslations,
  submitTranslation,
} from './translations.service.js';
import { uploadFiles } from './uploads.service.js';

export const translationRoutes = [
  defineRoute(translationEndpoints.uploadFiles, (dependencies, { caller, params, body }) =>
    uploadFiles(dependencies, caller.accountId, params.id, body),
  ),
  defineRoute(translationEndpoints.downloadFile, (dependencies, { caller, params }) =>
    downloadFile(dependencies, caller.accountId, params.id, params.fileIndex),
  ),
  defineRoute(translationEndpoints.submitTranslation, (dependencies, { caller, body }) =>
    submitTranslation(dependencies, caller.accountId, body),
  ),
  defineRoute(translationEndpoints.listTranslations, async (dependencies, { caller }) => ({
    translations: await listTranslations(dependencies, caller.accountId),
  })),
  defineRoute(translationEndpoints.getTranslation, (dependencies, { caller, params }) =>
    getTranslation(dependencies, caller.accountId, params.id),
  ),
  defineRoute(translationEndpoints.deleteTranslation, (dependencies, { caller, params }) =>
    deleteTranslation(dependencies, caller.accountId, params.id),
  ),
];
