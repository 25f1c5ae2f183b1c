import type { TFunction } from 'i18next';

import type { Schemas } from '@/lib/api';
import { createFormatter, i18n } from '@/lib/i18n';

import { CATALOG_ATTRIBUTION, getTermTitle } from '../detail/glossary-rules';
import { splitParagraphs } from '../detail/split-paragraphs';
import type { SourceLine, TranslationResult } from '../report.types';
import { markup, type Markup } from './markup';
import { createLanguageAttributes, type PrintableDocument } from './printable-document';

type Translate = TFunction<'reports'>;

/** IPTC's vocabulary for generated content. As page text, it survives every print engine. */
const DIGITAL_SOURCE_TYPES: Record<Schemas['TranslatorType'], string> = {
  model: 'http://cv.iptc.org/newscodes/digitalsourcetype/trainedAlgorithmicMedia',
  glossary: 'http://cv.iptc.org/newscodes/digitalsourcetype/algorithmicMedia',
};

function renderQuote(result: TranslationResult, text: string): Markup {
  return markup`<blockquote><bdi ${createLanguageAttributes(result.sourceLang)}>${text}</bdi></blockquote>`;
}

function renderText(result: TranslationResult, text: string): Markup[] {
  return splitParagraphs(text, []).map(({ isQuote, runs }) => {
    const paragraphText = runs.map((run) => run.text).join('');
    return isQuote ? renderQuote(result, paragraphText) : markup`<p>${paragraphText}</p>`;
  });
}

function renderUnexplainedLines(t: Translate, result: TranslationResult): Markup | null {
  const lines = result.sourceLines.filter(({ id }) => result.unexplainedLineIds.includes(id));
  if (lines.length === 0) return null;
  const renderLine = ({ text, isLowConfidence }: SourceLine): Markup =>
    markup`${renderQuote(result, text)}${isLowConfidence && markup`<p class="caption">${t('detail.lowConfidence')}</p>`}`;
  return markup`
    <h2>${t('detail.unexplainedTitle')}</h2>
    <p>${t('detail.unexplainedText', { count: lines.length })}</p>
    ${lines.map(renderLine)}`;
}

function renderGlossary(t: Translate, result: TranslationResult): Markup | null {
  if (result.glossary.length === 0) return null;
  const rows = result.glossary.map(
    (item) => markup`
      <tr>
        <th>
          ${getTermTitle(item, result.targetLang)}
          ${item.term !== item.translatedTerm && markup`<br><bdi class="caption" ${createLanguageAttributes(result.sourceLang)}>${item.term}</bdi>`}
        </th>
        <td>
          ${item.explanation}
          ${item.origin !== 'entry' && markup`<br><span class="caption">${t(`terms.origin.${item.origin}`)}</span>`}
        </td>
      </tr>`,
  );
  return markup`<h2>${t('tabs.terms')}</h2><table>${rows}</table>`;
}

function renderCodes(t: Translate, { codes }: TranslationResult): Markup | null {
  if (codes.length === 0) return null;
  const rows = codes.map(
    ({ system, code, title, certainty, laterality }) => markup`
      <tr>
        <th><bdi dir="ltr">${system} ${code}</bdi></th>
        <td>
          ${certainty && markup`<strong>${t(`codes.certainty.${certainty}`)}</strong><br>`}
          ${title ? markup`<bdi lang="de" dir="ltr">${title}</bdi>` : t('codes.noTitle')}
          ${laterality && markup`<br>${t(`codes.laterality.${laterality}`)}`}
        </td>
      </tr>`,
  );
  return markup`
    <h2>${t('tabs.codes')}</h2>
    <table>${rows}</table>
    <p class="caption" lang="de" dir="ltr">${CATALOG_ATTRIBUTION}</p>`;
}

interface ReportDocumentInput {
  title: string;
  result: TranslationResult;
  note: string;
}

/** Labels are in the result's language, which its reader understands. */
export async function createReportDocument({
  title,
  result,
  note,
}: ReportDocumentInput): Promise<PrintableDocument> {
  const language = result.targetLang;
  await i18n.loadLanguages(language);
  const t = i18n.getFixedT(language, 'reports');
  const hasLowConfidenceLine = result.sourceLines.some(({ isLowConfidence }) => isLowConfidence);
  const body = markup`
    <p class="brand">Klarblatt</p>
    <h1>${title}</h1>
    ${result.documentDate && markup`<p class="caption">${createFormatter(language).formatDate(result.documentDate, 'long')}</p>`}
    <p class="notice">${t('detail.disclaimer')}</p>
    ${hasLowConfidenceLine && markup`<p class="notice">${t('detail.lowConfidenceNotice')}</p>`}
    <h2>${t('detail.summary')}</h2>
    ${renderText(result, result.summary)}
    ${result.sections.map((section) => markup`<h2>${section.heading}</h2>${renderText(result, section.body)}`)}
    ${renderUnexplainedLines(t, result)}
    ${renderGlossary(t, result)}
    ${renderCodes(t, result)}
    ${note.trim() && markup`<h2>${t('note.title')}</h2><p class="multiline" dir="auto">${note}</p>`}
    <footer class="caption">
      <p>${t('detail.disclaimer')}</p>
      <p dir="ltr">DigitalSourceType: ${DIGITAL_SOURCE_TYPES[result.translatorType]}</p>
    </footer>`;
  return { title, language, body };
}
