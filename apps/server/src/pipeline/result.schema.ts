import { z } from 'zod';

import { languageCodeSchema } from './languages.js';

const sourceLineIdSchema = z.int().nonnegative();

export const translatorTypeSchema = z.enum(['model', 'glossary']).meta({ id: 'TranslatorType' });

export const documentKindSchema = z
  .enum([
    'discharge_letter',
    'doctor_letter',
    'lab_report',
    'imaging_report',
    'pathology_report',
    'surgery_report',
    'medication_plan',
    'other',
  ])
  .meta({ id: 'DocumentKind' });

export const sourceLineSchema = z
  .object({
    id: sourceLineIdSchema,
    page: z.int().positive(),
    text: z.string(),
    isLowConfidence: z.boolean(),
  })
  .meta({ id: 'SourceLine' });

/** UTF-16 offsets into the text that the span belongs to; `end` is exclusive. */
export const termSpanSchema = z
  .object({
    start: z.int().nonnegative(),
    end: z.int().positive(),
    glossaryIndex: z.int().nonnegative(),
  })
  .meta({ id: 'TermSpan' });

export const sectionSchema = z
  .object({
    heading: z.string(),
    body: z.string(),
    termSpans: z.array(termSpanSchema),
    sourceLineIds: z.array(sourceLineIdSchema),
  })
  .meta({ id: 'Section' });

export const glossaryItemSchema = z
  .object({
    term: z.string(),
    translatedTerm: z.string(),
    explanation: z.string(),
    origin: z.enum(['entry', 'word_parts', 'model']),
    sourceLineId: sourceLineIdSchema.nullable(),
  })
  .meta({ id: 'GlossaryItem' });

export const medicalCodeSchema = z
  .object({
    system: z.enum(['ICD-10-GM', 'OPS']),
    code: z.string(),
    title: z.string().nullable(),
    certainty: z.enum(['confirmed', 'suspected', 'excluded', 'history']).nullable(),
    laterality: z.enum(['left', 'right', 'both']).nullable(),
    sourceLineId: sourceLineIdSchema,
  })
  .meta({ id: 'MedicalCode' });

export const extractedLabValueSchema = z
  .object({
    parameter: z.string(),
    analyteId: z.string().nullable(),
    valueText: z.string(),
    value: z.number().nullable(),
    comparator: z.enum(['<', '<=', '>', '>=']).nullable(),
    unit: z.string().nullable(),
    refLow: z.number().nullable(),
    refHigh: z.number().nullable(),
    takenAt: z.iso.date().nullable(),
    sourceLineId: sourceLineIdSchema,
  })
  .meta({ id: 'ExtractedLabValue' });

export const extractedMedicationSchema = z
  .object({
    name: z.string(),
    strength: z.string().nullable(),
    doseText: z.string().nullable(),
    instructions: z.string().nullable(),
    isDiscontinued: z.boolean(),
    sourceLineId: sourceLineIdSchema,
  })
  .meta({ id: 'ExtractedMedication' });

export const translationResultSchema = z
  .object({
    title: z.string(),
    summary: z.string(),
    summaryTermSpans: z.array(termSpanSchema),
    documentKind: documentKindSchema,
    documentDate: z.iso.date().nullable(),
    sourceLang: languageCodeSchema,
    targetLang: languageCodeSchema,
    translatorType: translatorTypeSchema,
    /** Machine-readable marker for automatically generated text. */
    isMachineGenerated: z.literal(true).optional(),
    sourceLines: z.array(sourceLineSchema),
    sections: z.array(sectionSchema),
    unexplainedLineIds: z.array(sourceLineIdSchema),
    glossary: z.array(glossaryItemSchema),
    codes: z.array(medicalCodeSchema),
    labValues: z.array(extractedLabValueSchema),
    medications: z.array(extractedMedicationSchema),
    suggestedQuestions: z.array(z.string()),
  })
  .meta({ id: 'TranslationResult' });

export type TranslatorType = z.infer<typeof translatorTypeSchema>;
export type DocumentKind = z.infer<typeof documentKindSchema>;
export type SourceLine = z.infer<typeof sourceLineSchema>;
export type TermSpan = z.infer<typeof termSpanSchema>;
export type Section = z.infer<typeof sectionSchema>;
export type GlossaryItem = z.infer<typeof glossaryItemSchema>;
export type MedicalCode = z.infer<typeof medicalCodeSchema>;
export type ExtractedLabValue = z.infer<typeof extractedLabValueSchema>;
export type ExtractedMedication = z.infer<typeof extractedMedicationSchema>;
export type TranslationResult = z.infer<typeof translationResultSchema>;
