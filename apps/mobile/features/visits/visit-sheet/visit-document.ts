import type { TFunction } from 'i18next';

import {
  formatRange,
  formatResult,
  getLabStatus,
  getParameterName,
  isOutsideRange,
  type LabValue,
} from '@/features/labs';
import {
  createMedicationText,
  getMedicationTitle,
  joinTexts,
  type Medication,
} from '@/features/medications';
import {
  createLanguageAttributes,
  markup,
  type Markup,
  type PrintableDocument,
} from '@/features/reports';
import { toClockTime } from '@/lib/dates';
import { createFormatter, i18n, type Formatter, type LanguageCode } from '@/lib/i18n';
import { PALETTES } from '@/lib/theme';

import { getLabValueLimit } from './page-budget';
import type { VisitSheet } from './visit-sheet.service';

const STYLES = markup`<style>
  @page { margin: 12mm 14mm; }
  body, [dir=rtl] { line-height: 1.4; }
  body { font-size: 9.5pt; }
  h1 { margin: 0 0 2pt; font-size: 18pt; }
  h2 { margin: 11pt 0 3pt; font-size: 11.5pt; }
  p { margin: 0 0 2pt; }
  th, td { padding-block: 2pt; }
  footer { margin-top: 8pt; padding-top: 5pt; }
  ol { margin: 0; padding-inline-start: 16pt; }
  li { padding: 4pt 0 11pt; border-bottom: 0.5pt dotted ${PALETTES.light.standard.controlBorder}; break-inside: avoid; }
  .caption { font-size: 8pt; }
  .notice { margin: 8pt 0 0; padding: 6pt 10pt; }
  .medications { table-layout: fixed; }
  .labs { display: grid; grid-template-columns: 1fr 1fr; column-gap: 26pt; }
  .labs td:last-child { padding-inline-end: 0; text-align: end; }
</style>`;

interface Locale {
  language: LanguageCode;
  t: TFunction<['visits', 'profiles', 'labs']>;
  formatter: Formatter;
}

const GERMAN_FORMATTER = createFormatter('de');

/** Renders a text in each locale, German first, and omits a repetition. */
function renderLabel(
  locales: Locale[],
  getText: (locale: Locale) => string,
  separator = markup` · `,
): Markup {
  const texts = locales.map(getText);
  return markup`${locales.map(
    ({ language }, index) =>
      texts.indexOf(texts[index] ?? '') === index &&
      markup`${index > 0 && separator}<bdi ${createLanguageAttributes(language)}>${texts[index]}</bdi>`,
  )}`;
}

function renderNoEntries(locales: Locale[]): Markup {
  return renderLabel(locales, ({ t }) => t('sheet.noEntries'));
}

function renderHeader(locales: Locale[], { profile, appointment }: VisitSheet): Markup {
  const appointmentText =
    appointment &&
    joinTexts(
      appointment.title,
      GERMAN_FORMATTER.formatDate(appointment.startsAt),
      toClockTime(new Date(appointment.startsAt)),
      appointment.place,
    );
  return markup`
    <p class="brand">${renderLabel(locales, ({ t }) => t('sheet.title'))}</p>
    <h1><bdi>${profile.displayName}</bdi></h1>
    ${profile.birthYear && markup`<p>${renderLabel(locales, ({ t }) => t('profiles:fields.birthYear'))}: ${profile.birthYear}</p>`}
    ${appointmentText && markup`<p><bdi dir="ltr">${appointmentText}</bdi></p>`}
    <p class="notice">
      <strong>${renderLabel(locales, ({ t }) => t('profiles:fields.allergies'))}</strong><br>
      ${profile.allergies ? markup`<bdi class="multiline">${profile.allergies}</bdi>` : renderNoEntries(locales)}
    </p>`;
}

function renderSection(
  locales: Locale[],
  name: 'questions' | 'medications' | 'labValues',
  content: Markup | false,
): Markup {
  return markup`
    <h2>${renderLabel(locales, ({ t }) => t(`sheet.${name}`))}</h2>
    ${content || markup`<p>${renderNoEntries(locales)}</p>`}`;
}

function renderQuestions({ questions }: VisitSheet): Markup {
  return markup`<ol>${questions.map((text) => markup`<li><bdi class="multiline">${text}</bdi></li>`)}</ol>`;
}

function describeSchedule(
  { language, t, formatter }: Locale,
  medication: Medication,
  today: string,
): string {
  const { startDate, endDate } = medication;
  const text = createMedicationText(i18n.getFixedT(language, 'medications'), formatter);
  return joinTexts(
    text.describeSchedule(medication),
    startDate > today && t('sheet.from', { date: formatter.formatDate(startDate) }),
    endDate && t('sheet.until', { date: formatter.formatDate(endDate) }),
  );
}

function renderMedications(locales: Locale[], { medications, today }: VisitSheet): Markup {
  const rows = medications.map(
    (medication) => markup`
      <tr>
        <th>
          <bdi>${getMedicationTitle(medication.name, medication.strength)}</bdi>
          ${medication.instructions && markup`<br><bdi class="caption">${medication.instructions}</bdi>`}
        </th>
        <td>${renderLabel(locales, (locale) => describeSchedule(locale, medication, today), markup`<br>`)}</td>
      </tr>`,
  );
  return markup`<table class="medications">${rows}</table>`;
}

function renderLabValue(locales: Locale[], labValue: LabValue): Markup {
  const [germanName, translatedName = germanName] = locales.map(({ language }) =>
    getParameterName(labValue, language),
  );
  const range = formatRange(labValue, GERMAN_FORMATTER);
  const status = getLabStatus(labValue);
  const flag =
    isOutsideRange(labValue) && renderLabel(locales, ({ t }) => t(`labs:status.${status}`));
  return markup`
    <table><tr>
      <td>
        <strong><bdi>${germanName}</bdi></strong><br>
        <span class="caption">
          <bdi dir="ltr">${GERMAN_FORMATTER.formatDate(labValue.takenAt)}</bdi>
          ${translatedName !== germanName && markup` · <bdi>${translatedName}</bdi>`}
        </span>
      </td>
      <td>
        <strong><bdi dir="ltr">${formatResult(labValue)}</bdi></strong><br>
        <span class="caption">${flag} ${range && markup`<bdi dir="ltr">(${range})</bdi>`}</span>
      </td>
    </tr></table>`;
}

function renderLabValues(locales: Locale[], sheet: VisitSheet): Markup {
  const { labValues } = sheet;
  const shownValues = [
    ...labValues.filter(isOutsideRange),
    ...labValues.filter((labValue) => !isOutsideRange(labValue)),
  ].slice(0, getLabValueLimit(sheet));
  const counts = { shown: shownValues.length, total: labValues.length };
  return markup`
    <div class="labs">${shownValues.map((labValue) => renderLabValue(locales, labValue))}</div>
    ${counts.shown < counts.total && markup`<p class="caption">${renderLabel(locales, ({ t }) => t('sheet.labSelection', counts), markup`<br>`)}</p>`}`;
}

/** Labels are in German, for the practice, and in `language`. The user's texts stay as typed. */
export async function createVisitDocument(
  sheet: VisitSheet,
  language: LanguageCode,
): Promise<PrintableDocument> {
  const languages = [...new Set<LanguageCode>(['de', language])];
  await i18n.loadLanguages(languages);
  const locales = languages.map((code): Locale => ({
    language: code,
    t: i18n.getFixedT(code, ['visits', 'profiles', 'labs']),
    formatter: createFormatter(code),
  }));
  const getFooterText = ({ t, formatter }: Locale): string =>
    t('sheet.footer', { date: formatter.formatDate(sheet.today) });
  const body = markup`
    ${STYLES}
    ${renderHeader(locales, sheet)}
    ${renderSection(locales, 'questions', sheet.questions.length > 0 && renderQuestions(sheet))}
    ${renderSection(locales, 'medications', sheet.medications.length > 0 && renderMedications(locales, sheet))}
    ${renderSection(locales, 'labValues', sheet.labValues.length > 0 && renderLabValues(locales, sheet))}
    <footer class="caption">${renderLabel(locales, getFooterText, markup`<br>`)}</footer>`;
  return {
    title: `${i18n.t('visits:sheet.title', { lng: language })} ${sheet.profile.displayName}`,
    language,
    body,
  };
}
