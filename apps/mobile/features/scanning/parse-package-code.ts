import { isValidPzn, parsePzn } from './pzn/pzn';

export interface PackageCode {
  /** `null` for a valid product code that contains no PZN, such as a foreign pack's. */
  pzn: string | null;
  /** `yyyy-MM-dd`; the last day of the month where the code gives no day. */
  expiryDate: string | null;
  batchNumber: string | null;
}

const MAX_PAYLOAD_LENGTH = 500;
const GROUP_SEPARATOR = '\x1d';
const GTIN_LENGTH = 14;
const NTIN_PREFIX = '04150';
const MAX_VARIABLE_FIELD_LENGTH = 20;
/** GS1 identifiers: 01 product, 11 to 17 dates, 10 batch, 21 serial, 710 to 716 national numbers. */
const GS1_FIELD_PATTERN = /^\x1d*(?:(01)(\d{14})|(1[1-7])(\d{6})|(10|21|71\d)([^\x1d]*))/;

function isValidGtin(gtin: string): boolean {
  const sum = [...gtin].reduce(
    (total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return sum % 10 === 0;
}

function isValidPpn(ppn: string): boolean {
  if (!/^11\d{10}$/.test(ppn)) return false;
  const sum = [...ppn.slice(0, 10)].reduce(
    (total, character, index) => total + character.charCodeAt(0) * (index + 2),
    0,
  );
  return sum % 97 === Number(ppn.slice(10));
}

/** `text` is `yyMMdd`, where day 00 stands for the whole month. */
function parseExpiryDate(text = ''): string | null {
  const match = /^(\d\d)(0[1-9]|1[0-2])(\d\d)$/.exec(text);
  if (!match) return null;
  const [, year, month, day] = match;
  const lastDay = new Date(Date.UTC(2000 + Number(year), Number(month), 0)).getUTCDate();
  if (Number(day) > lastDay) return null;
  return `20${year}-${month}-${day === '00' ? lastDay : day}`;
}

/** Reads from the left, and stops at an unknown identifier or a field that lost its separator. */
function readGs1Fields(payload: string): Map<string, string> {
  const fields = new Map<string, string>();
  let remainder = payload;
  for (;;) {
    const match = GS1_FIELD_PATTERN.exec(remainder);
    if (!match) return fields;
    const [identifier = '', value = ''] = match.slice(1).filter(Boolean);
    if (value.length > MAX_VARIABLE_FIELD_LENGTH) return fields;
    fields.set(identifier, value);
    remainder = remainder.slice(match[0].length);
  }
}

function parseGs1Code(payload: string): PackageCode | null {
  const fields = readGs1Fields(payload);
  const gtin = fields.get('01');
  if (!gtin || !isValidGtin(gtin)) return null;
  return {
    pzn: parsePzn(gtin.startsWith(NTIN_PREFIX) ? gtin.slice(5, 13) : (fields.get('710') ?? '')),
    expiryDate: parseExpiryDate(fields.get('17')),
    batchNumber: fields.get('10') || null,
  };
}

function parseIfaCode(payload: string): PackageCode | null {
  const fields = payload.replace(/\x1e?\x04?$/, '').split(GROUP_SEPARATOR);
  const getField = (identifier: string): string | undefined =>
    fields.find((field) => field.startsWith(identifier))?.slice(identifier.length);
  const ppn = getField('9N') ?? '';
  const pzn = ppn.slice(2, 10);
  if (!isValidPpn(ppn) || !isValidPzn(pzn)) return null;
  return { pzn, expiryDate: parseExpiryDate(getField('D')), batchNumber: getField('1T') || null };
}

/**
 * Reads Code 39, EAN-13, GS1 DataMatrix and IFA (PPN) payloads. Returns `null` for any other
 * content and for a wrong check digit.
 */
export function parsePackageCode(payload: string): PackageCode | null {
  if (payload.length > MAX_PAYLOAD_LENGTH) return null;
  const content = payload.trim().replace(/^\][A-Za-z]\d/, '');
  const pzn = parsePzn(content);
  if (pzn) return { pzn, expiryDate: null, batchNumber: null };
  if (/^\d{13,14}$/.test(content)) return parseGs1Code(`01${content.padStart(GTIN_LENGTH, '0')}`);
  return parseGs1Code(content) ?? parseIfaCode(content);
}
