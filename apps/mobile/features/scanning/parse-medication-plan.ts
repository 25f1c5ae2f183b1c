import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { parseDecimal } from '@/lib/parse-decimal';

import { SECTION_TITLES, UNIT_TEXTS } from './plan-key-tables';
import type { MedicationPlan, PlanEntry, PlanMedication, PlanSection } from './plan.types';
import { PZN_LENGTH } from './pzn/pzn';

interface XmlElement {
  tag: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
}

/** A symbol holds 1,400 bytes; the remainder allows for indented files. */
const MAX_PAYLOAD_LENGTH = 20_000;
const MAX_PAGE_COUNT = 9;
const ATTRIBUTES_KEY = ':@';
const KNOWN_ATTRIBUTES = new Set('p a f fd m d v h t wo du dud i r x'.split(' '));
const AMOUNT_PATTERN = /^(\d{1,4}|\d{1,2},\d{1,2}|1\/[2348]|2\/3|3\/4|[½¼¾])$/;

function toElements(nodes: Record<string, unknown>[]): XmlElement[] {
  return nodes.flatMap(({ [ATTRIBUTES_KEY]: rawAttributes = {}, ...content }) => {
    const [tag, children] = Object.entries(content)[0] ?? [];
    if (!tag || !Array.isArray(children)) return [];
    const attributes = Object.entries(rawAttributes as Record<string, string>)
      // A tilde is the plan's line break.
      .map(([name, value]) => [name, value.replaceAll('~', '\n').trim()])
      .filter(([, value]) => value !== '');
    return { tag, attributes: Object.fromEntries(attributes), children: toElements(children) };
  });
}

function readRootElement(payload: string): XmlElement | undefined {
  // Leaves out a symbology prefix, a prolog and a DOCTYPE with any entities that it declares.
  const xml = /<MP\s[^]*<\/MP\s*>/.exec(payload)?.[0];
  if (!xml || XMLValidator.validate(xml) !== true) return undefined;
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    htmlEntities: true,
  });
  try {
    return toElements(parser.parse(xml))[0];
  } catch {
    // The parser refuses some input that the validator accepts, such as reserved names.
    return undefined;
  }
}

function parseAmount(text: string | undefined): number | null {
  if (text === undefined) return null;
  const amount = parseDecimal(text, ',');
  return 'value' in amount ? amount.value : null;
}

function readDose({
  m,
  d,
  v,
  h,
  t,
}: XmlElement['attributes']): Pick<
  PlanMedication,
  'morning' | 'noon' | 'evening' | 'night' | 'amountTexts' | 'freeTextDose'
> {
  const amountTexts = (m ?? d ?? v ?? h) ? [m, d, v, h].map((text) => text ?? '0') : [];
  if (amountTexts.every((text) => AMOUNT_PATTERN.test(text))) {
    return {
      morning: parseAmount(m),
      noon: parseAmount(d),
      evening: parseAmount(v),
      night: parseAmount(h),
      amountTexts,
      freeTextDose: t ?? null,
    };
  }
  // One unreadable amount turns the whole dose into text, so that it never counts as 0.
  const freeTextDose = [amountTexts.join('-'), t].filter(Boolean).join(' ');
  return { morning: null, noon: null, evening: null, night: null, amountTexts: [], freeTextDose };
}

function isKnownAttribute(name: string, value = ''): boolean {
  if (name === 'wo') return /^[1-7]$/.test(value);
  if (name === 'du') return UNIT_TEXTS.has(value);
  return KNOWN_ATTRIBUTES.has(name);
}

function readMedication(
  { attributes, children }: XmlElement,
  section: PlanSection,
  nextElement: XmlElement | undefined,
): PlanMedication {
  const { p = '', a, f, fd, du, dud, wo, i, r, x } = attributes;
  return {
    kind: 'medication',
    ...section,
    ...readDose(attributes),
    pzn: /^\d{1,8}$/.test(p) && Number(p) > 0 ? p.padStart(PZN_LENGTH, '0') : null,
    name: a ?? null,
    substances: children
      .filter(({ tag }) => tag === 'W')
      .map(({ attributes: { w = '', s = null } }) => ({ name: w, strength: s })),
    formText: fd ?? f ?? null,
    unitCode: du ?? null,
    unitText: dud ?? UNIT_TEXTS.get(du ?? '') ?? null,
    weekday: isKnownAttribute('wo', wo) ? Number(wo) : null,
    instructions: i ?? null,
    reason: r ?? null,
    attachedText: x ?? null,
    followingNote: nextElement?.tag === 'X' ? (nextElement.attributes.t ?? null) : null,
    unknownAttributes: Object.entries(attributes)
      .filter(([name, value]) => !isKnownAttribute(name, value))
      .map(([name, value]) => `${name}=${value}`),
  };
}

function readSection({ attributes, children }: XmlElement): PlanEntry[] {
  const section: PlanSection = {
    sectionCode: attributes.c ?? null,
    sectionTitle: attributes.t ?? SECTION_TITLES.get(attributes.c ?? '') ?? null,
  };
  return children.flatMap((element, index): PlanEntry | [] => {
    const { t: text, x: attachedText = null } = element.attributes;
    if (element.tag === 'M') return readMedication(element, section, children[index + 1]);
    if (element.tag === 'R' && text) return { kind: 'preparation', ...section, text, attachedText };
    return element.tag === 'X' && text ? { kind: 'note', ...section, text } : [];
  });
}

function parsePageNumber(text: string | undefined): number {
  const pageNumber = Number(text);
  return Number.isInteger(pageNumber) && pageNumber >= 1 ? Math.min(pageNumber, MAX_PAGE_COUNT) : 1;
}

/** Reads the DataMatrix payload of one page of a federal medication plan (BMP 2.2 and later). */
export function parseMedicationPlan(payload: string): MedicationPlan | null {
  const root = payload.length <= MAX_PAYLOAD_LENGTH ? readRootElement(payload) : undefined;
  if (!root?.attributes.v) return null;
  const getAttributes = (tag: string): XmlElement['attributes'] =>
    root.children.find((child) => child.tag === tag)?.attributes ?? {};
  const patient = getAttributes('P');
  const printDate = getAttributes('A').t?.slice(0, 10) ?? '';
  const pageNumber = parsePageNumber(root.attributes.a);
  return {
    version: root.attributes.v,
    instanceId: root.attributes.U ?? null,
    pageNumber,
    pageCount: Math.max(pageNumber, parsePageNumber(root.attributes.z)),
    patientName: [patient.g, patient.v, patient.f].filter(Boolean).join(' ') || null,
    patientBirthYear: Number(patient.b?.slice(0, 4)) || null,
    printDate: printDate.length === 10 && isValid(parseISO(printDate)) ? printDate : null,
    entries: root.children.filter(({ tag }) => tag === 'S').flatMap(readSection),
  };
}
