import type {
  DocumentKind,
  ExtractedLabValue,
  ExtractedMedication,
  MedicalCode,
} from '../result.schema.js';
import type { CodeCatalog } from './codes/code-catalog.js';
import { extractCodes } from './codes/extract-codes.js';
import { extractDocumentDates } from './document-date.js';
import { detectDocumentKind } from './document-kind.js';
import type { DocumentInput } from './extraction.types.js';
import { extractLabValues } from './lab-values/extract-lab-values.js';
import { extractMedications } from './medications/extract-medications.js';

export { loadCodeCatalog, type CodeCatalog } from './codes/code-catalog.js';

export interface EntityExtractionRequest extends DocumentInput {
  catalog: CodeCatalog;
}

export interface ExtractedEntities {
  codes: MedicalCode[];
  labValues: ExtractedLabValue[];
  medications: ExtractedMedication[];
  documentDate: string | null;
  documentKind: DocumentKind;
}

export function extractEntities(request: EntityExtractionRequest): ExtractedEntities {
  const { documentDate, samplingDates } = extractDocumentDates(request);
  const labValues = extractLabValues(request, samplingDates);
  return {
    codes: extractCodes(request, request.catalog),
    labValues,
    medications: extractMedications(request),
    documentDate,
    documentKind: detectDocumentKind(
      request.lines,
      new Set(labValues.map(({ sourceLineId }) => sourceLineId)).size,
    ),
  };
}
