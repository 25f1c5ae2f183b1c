import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';

import { moveReportToFolder } from '@/features/reports/filing/filing.repository';
import { insertFolder } from '@/features/reports/folders/folders.repository';
import { requestTranslation } from '@/features/reports/jobs/jobs.service';
import type { Database } from '@/lib/database';
import { getLanguage } from '@/lib/i18n';

import { createPdf } from './create-pdf';

interface DemoReport {
  daysAgo: number;
  isInFolder?: boolean;
  listLines: (date: string) => string[];
}

const PATIENT_LINE = 'Patientin: Anna Sommerfeld, geb. 14.03.1951';

const REPORTS: DemoReport[] = [
  {
    daysAgo: 3,
    isInFolder: true,
    listLines: (date) => [
      'Klinikum am Fluss, Abteilung für Kardiologie',
      `Entlassungsbrief vom ${date}`,
      PATIENT_LINE,
      'Diagnosen:',
      'Paroxysmales Vorhofflimmern (I48.0)',
      'Arterielle Hypertonie (I10.90)',
      'V.a. koronare Herzkrankheit (I25.9)',
      'Befund:',
      'In der Echokardiographie zeigte sich kein Perikarderguss.',
      'Nach der Kardioversion bestand ein stabiler Sinusrhythmus.',
      `Labor vom ${date}:`,
      'Kalium 4,2 mmol/l (3,5-5,1)',
      'Glukose 118 mg/dl (70-100)',
      'Medikation bei Entlassung:',
      'Ramipril 10 mg 1-0-0',
      'Apixaban 5 mg 1-0-1',
      'Torasemid 10 mg 1-0-0',
      'Wir empfehlen eine Kontrolle beim Hausarzt in vier Wochen.',
    ],
  },
  {
    daysAgo: 21,
    isInFolder: true,
    listLines: (date) => [
      'Labor am Stadtpark',
      `Laborbefund vom ${date}`,
      PATIENT_LINE,
      'Glukose 130 mg/dl (70-100)',
      'Ferritin 11 µg/l (15-150)',
      'Hämoglobin 13,4 g/dl (12-16)',
      'Kreatinin 0,8 mg/dl (0,5-0,9)',
      'CRP <5 mg/l (<5)',
    ],
  },
  {
    daysAgo: 70,
    listLines: (date) => [
      'Radiologie am Markt',
      `MRT des linken Kniegelenks vom ${date}`,
      PATIENT_LINE,
      'Befund:',
      'Geringer Gelenkerguss. Keine Fraktur. Die Kreuzbänder sind intakt.',
      'Beurteilung:',
      'Gonarthrose links (M17.1)',
    ],
  },
];

/** Queues invented documents, which the server translates into the interface language. */
export async function queueReports(
  database: Database,
  profileId: string,
  now: Date,
): Promise<void> {
  const folderId = await insertFolder(database, profileId, 'Dr. Aydin');
  for (const { daysAgo, isInFolder, listLines } of REPORTS) {
    const date = subDays(now, daysAgo);
    const reportId = await requestTranslation(database, {
      profileId,
      sourceLang: 'de',
      targetLang: getLanguage(),
      createdAt: date.toISOString(),
      files: [createPdf(listLines(lightFormat(date, 'dd.MM.yyyy')))],
    });
    if (isInFolder) await moveReportToFolder(database, reportId, folderId);
  }
}
