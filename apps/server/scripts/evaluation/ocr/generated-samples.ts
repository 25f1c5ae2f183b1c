import type { FontName, PageDescription } from './page-builder.js';
import { simulatePhoto, type PhotoConditions } from './photo-simulator.js';

export interface OcrSample {
  name: string;
  file: Buffer;
  expectedText: string;
}

const LETTER_TEXT = `Wir berichten über den gemeinsamen Patienten, der sich am 03.11.2025 in unserer
Sprechstunde vorstellte. Seit etwa sechs Wochen bestehen belastungsabhängige Schmerzen im rechten
Kniegelenk mit gelegentlicher Schwellung. Ein Sturz ist nicht erinnerlich. Die Beweglichkeit beträgt
0-5-110 Grad, die Seitenbänder sind stabil. Im Röntgenbild zeigt sich eine mediale Gonarthrose
(M17.1) mit verschmälertem Gelenkspalt von 2,5 mm. Sonographisch findet sich ein mäßiger Erguss
sowie eine Baker-Zyste von 3,2 x 1,4 cm. Wir verordneten Naproxen 250 mg 1-0-1 für zehn Tage und
Pantoprazol 20 mg 1-0-0. Das Kreatinin lag zuletzt bei 0,94 mg/dl, der Blutdruck bei 135/85 mmHg.
Eine Wiedervorstellung ist für den 15.12.2025 vereinbart. Bei Fieber, Rötung oder zunehmender
Überwärmung bitten wir um sofortige Vorstellung in der Notaufnahme.`;

const LAB_ROWS = [
  'Analyse\tWert\tEinheit\tNormbereich',
  'Leukozyten\t6,7\tG/l\t3,9 - 10,2',
  'Hämoglobin\t14,1\tg/dl\t13,5 - 17,2',
  'Thrombozyten\t311\tG/l\t150 - 370',
  'Natrium\t141\tmmol/l\t135 - 145',
  'Kalium\t3,4\tmmol/l\t3,6 - 4,8',
  'Magnesium\t0,81\tmmol/l\t0,66 - 1,07',
  'Harnstoff\t47\tmg/dl\t17 - 43',
  'Lipase\t8\tU/l\t< 60',
  'Albumin\t41,7\tg/l\t35,0 - 52,0',
  'Triglyzeride\t174\tmg/dl\t< 150',
  'Vitamin D\t17,9\tng/ml\t> 30,0',
  'Transferrin\t2,71\tg/l\t2,00 - 3,60',
  'Quick\t97\t%\t70 - 120',
  'Folsäure\t7,1\tng/ml\t4,6 - 18,7',
];

const SIDEBAR_LINES = [
  'Klinik für Orthopädie',
  'Sekretariat',
  'Telefon 0123 4567-10',
  'Telefax 0123 4567-19',
  'Sprechstunde',
  'Montag bis Freitag',
  'Anmeldung im Erdgeschoss',
  'Station 4 West',
];

function wrapText(text: string, lineLength: number): string[] {
  const pattern = new RegExp(`\\S.{0,${lineLength - 1}}(?= |$)`, 'g');
  return text.replaceAll('\n', ' ').match(pattern) ?? [];
}

export function describeLetter(
  font: FontName,
  fontSize: number,
  lineLength: number,
): PageDescription {
  return {
    font,
    blocks: [{ lines: wrapText(LETTER_TEXT, lineLength), fontSize, lineSpacing: 1.2 }],
  };
}

export function describeTable(font: FontName, fontSize: number, hasGrid: boolean): PageDescription {
  const columnLefts = [60, 220, 300, 390];
  return { font, blocks: [{ lines: LAB_ROWS, columnLefts, fontSize, lineSpacing: 1.35, hasGrid }] };
}

const columnLines = wrapText(LETTER_TEXT, 48);
const TWO_COLUMN_PAGE: PageDescription = {
  font: 'TimesRoman',
  blocks: [
    { lines: columnLines.slice(0, 10) },
    { lines: columnLines.slice(10), columnLefts: [305], top: 66 },
  ],
};
const SIDEBAR_PAGE: PageDescription = {
  blocks: [
    { lines: wrapText(LETTER_TEXT, 70) },
    { lines: SIDEBAR_LINES, columnLefts: [450], fontSize: 7.5, top: 75 },
  ],
};

const SAMPLES: Record<string, [PageDescription, PhotoConditions]> = {
  'times-curled': [
    describeLetter('TimesRoman', 11, 95),
    { curl: 0.012, shadow: 0.4, rotationDegrees: -3 },
  ],
  'courier-rot270': [describeLetter('Courier', 10, 78), { rotationDegrees: 266, tiltY: 0.06 }],
  'serif-skew-20': [describeLetter('DejaVuSerif', 10, 80), { rotationDegrees: 20, shadow: 0.55 }],
  'condensed-3mp': [
    describeLetter('DejaVuSansCondensed', 10, 95),
    { longEdge: 2000, rotationDegrees: 2, shadow: 0.3 },
  ],
  'times-grid-tilted': [
    describeTable('TimesRoman', 11, true),
    { tiltX: 0.09, tiltY: 0.07, shadow: 0.5 },
  ],
  'mono-table-rot180': [
    describeTable('DejaVuSansMono', 9, false),
    { rotationDegrees: 184, tiltX: -0.05 },
  ],
  'sans-grid-8pt': [describeTable('Helvetica', 8, true), { rotationDegrees: 93, shadow: 0.4 }],
  'two-columns': [TWO_COLUMN_PAGE, { rotationDegrees: -2, tiltY: 0.08, shadow: 0.3 }],
  sidebar: [SIDEBAR_PAGE, { rotationDegrees: 4, tiltX: 0.04, shadow: 0.4 }],
};

/** Simulated photos of invented pages, in fonts and layouts that the data directory lacks. */
export async function generateSamples(): Promise<OcrSample[]> {
  const samples: OcrSample[] = [];
  for (const [name, [page, conditions]] of Object.entries(SAMPLES)) {
    const expectedText = page.blocks.flatMap((block) => block.lines).join('\n');
    samples.push({ name, file: await simulatePhoto(page, conditions), expectedText });
  }
  return samples;
}
