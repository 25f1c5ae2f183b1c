import { buildKeywordSource, findSpans, type Span } from '../entity-extraction/text-matching.js';
import type { LineText, MaskedSpan, MaskKind } from './redaction.types.js';

const PHONE_LABEL = buildKeywordSource(
  'tel., telefon*, telefax, fax, fon, mobil*, handy, durchwahl, rufnummer, phone, telephone, cell, portable, domicile, travail, teléfono, telefone, тел., телефон, τηλ., τηλέφωνο, هاتف, الهاتف, تلفن',
);
const ID_LABEL = buildKeywordSource(
  '*nummer, *nr., dvr, fall, fallzahl, patientenzahl, fn, id, pid, piz, kvnr, svn, svnr, ahv, auftrag, aktenzeichen, az., unser zeichen, iban',
  'number, no., mrn, nhs, ssn, our ref., your ref., n°, nº, numéro, matricule, ins, ipp, nir, nip, dossier, sécurité sociale',
  'kimlik, protokol, dni, nie, nhc, codice fiscale, pesel, снилс, полис, №, рнокпп, cnp, αμκα, oib, mbo, nif, cpf, utente, رقم الملف, رقم الهوية, الرقم, کد ملی, شماره پرونده',
);
const ADDRESS_LABEL = buildKeywordSource(
  '*anschrift, adresse, wohnort, geburtsort, address, lieu de naissance, adres, dirección, domicilio, indirizzo, адрес, адреса, adresa, domiciliu, διεύθυνση, morada, endereço, العنوان, آدرس, نشانی',
);
const RESIDENCE_CUE = buildKeywordSource(
  'wohnhaft in, wohnhaft, wohnh., whft., residing at, demeurant, domicilié*',
);

const PHONE_NUMBER = String.raw`[+(]{0,2}\d(?:[ ()/.-]{0,3}\d){5,18}`;
const NAME_WORD = String.raw`\p{Lu}[\p{L}.'-]{1,30}`;
const HOUSE_NUMBER = String.raw`\d{1,4}(?: ?[a-zA-Z](?!\p{L}))?(?:[-/]\d{1,4}){0,2}(?![\d]|[.,]\d)`;
const CITY = String.raw`(?:(?:St\.|Bad|Sankt) )?\p{Lu}[\p{L}-]{2,30}(?: (?:am|im|an der|ob der|bei|sur) \p{Lu}\p{L}{2,20}| \p{Lu}\p{Ll}{2,20}(?= ?(?:[,\t]|$)))?`;
const POSTAL_CODE = String.raw`(?:(?:[ADF]|CH)-\d{4,5}|\d{5}|\d{4}-\d{3})`;
const STREET_TYPE =
  '(?:stra(?:ße|sse|Be)|str\\.?|weg|gasse|platz|allee|damm|ufer|ring|gürtel|chaussee|steig|pfad|markt|kamp)';

const STREET_SOURCES = [
  String.raw`\p{Lu}[\p{L}-]{1,40}${STREET_TYPE} ?${HOUSE_NUMBER}(?! ?(?:mm|cm|m|%)(?!\p{L}))`,
  String.raw`${NAME_WORD}[ -](?:Stra(?:ße|sse)|Str\.?|Landstra(?:ße|sse)|Weg|Gasse|Platz|Allee|Damm|Ufer|Ring|Gürtel|Chaussee) ?${HOUSE_NUMBER}`,
  String.raw`\d{1,5}[a-z]? (?:${NAME_WORD} ){1,3}(?:Street|St|Road|Rd|Avenue|Ave|Lane|Drive|Close|Way|Court|Place|Boulevard)(?!\p{L})`,
  String.raw`\d{1,4}(?: bis)?,? (?:[Rr]ue|[Aa]v(?:enue|\.)?|[Bb]oulevard|[Bb]d|[Cc]hemin|[Aa]llée|[Ii]mpasse|[Pp]lace|[Qq]uai)(?: [\p{L}'-]{1,25}){1,4}`,
  String.raw`(?:Calle|Avenida|Viale|Piazza|Via|Rua|Strada|Ulica|ul\.|ул\.|вул\.|Οδός) (?:\p{Ll}{2,5} )?(?:${NAME_WORD},? ){1,3}(?:nr\. ?|д\. ?)?${HOUSE_NUMBER}`,
  String.raw`(?:${NAME_WORD} ){1,2}(?:Mah|Cad|Sok)(?:\.|allesi|desi|ak)(?: No[:.] ?\d{1,4})?`,
];
const STREET_PATTERN = new RegExp(String.raw`(?<![\p{L}\d-])(?:${STREET_SOURCES.join('|')})`, 'gu');
const CITY_PATTERN = new RegExp(
  String.raw`(?<=^\s{0,4}|[,·•♦|\t] ?| - | in |\d[a-z]? )(?<!\d,)${POSTAL_CODE}[ -](?!I\.?[EU]|Einheit|Zellen|Leuko|Thrombo|Schritt|Euro|EUR|Tsd|Hz)${CITY}(?![\p{L}/])|(?<=, )[A-Z]{2} \d{5}(?!\d)|(?<!\p{L})[A-Z]{1,2}\d[A-Z\d]? \d[ABD-HJLNP-UW-Z]{2}(?![\p{L}\d])(?<=(?:^|\p{Ll},? )\S{2,4} \S{3})(?=$|[\t,])`,
  'gu',
);
/** Four digits may be a year and `70-100` a range, so these forms count only after a street. */
const CITY_AFTER_STREET = new RegExp(
  String.raw`^[ ,·•|\t]{0,4}(?:\d{4,5}|\d\d-\d{3}) ${CITY}|^, (?!Tel|Fax)${CITY}(?= ?[,\t]|$| [A-Z]{1,2}\d)`,
  'u',
);
/** A street without a known suffix, or without a number, counts only beside a postal code. */
const STREET_BESIDE_CITY = new RegExp(
  String.raw`(?:^|(?<=, |\t))(?:(?=\p{Lu})(?:[\p{L}.'-]{2,30} ){1,3}${HOUSE_NUMBER}|(?:Am|An|Im|In|Zu[mr]|Auf)(?: \p{L}{2,30}){1,3}|[\p{L}-]{2,40}${STREET_TYPE})(?=[ ,]{0,3}$)`,
  'u',
);

const FOLDED_TEXT_RULES: [MaskKind, RegExp][] = [
  [
    'EMAIL',
    /(?<![\p{L}\d._%+-])[\p{L}\d._%+-]{1,64} ?@ ?[\p{L}\d-]{1,63}(?:\.[\p{L}\d-]{1,63}){0,5}/gu,
  ],
  [
    'PHONE',
    new RegExp(
      String.raw`${PHONE_LABEL}(?: \([\p{L} ]{1,20}\)|-?nr\.?)?[\s.:|]{0,5}(?<value>${PHONE_NUMBER}(?: (?:o\.|oder) -?\d{2,6})?)`,
      'dgu',
    ),
  ],
  ['PHONE', /(?<![\p{L}\d])\+ ?[1-9]\d{0,2}(?![.,]\d{1,2}\s)(?:[ ()/.-]{0,3}\d){8,14}/gu],
  [
    'PHONE',
    /(?<![\p{L}\d.,/-])(?:\(?0[1-9]\d{1,4}\)?[ /-]{1,3}\d{3}(?:[ -]?\d){2,8}|0[1-9](?:[ .]\d\d){4}|\(\d{3}\) \d{3}-\d{4})(?!\d)/gu,
  ],
  [
    'ID',
    new RegExp(
      String.raw`${ID_LABEL}[\s.:#|]{0,5}(?<!(?<!\p{L})inr[\s.:|]{0,5})(?!\d{1,2}[.,]\d{1,2}(?:\.\d{2}|(?![\d./-])))(?<value>(?=[a-z/-]{0,8} ?\d[\d ./a-z-]{3})(?:[a-z] (?=\d{6}))?[a-z\d](?:[a-z\d]|[./-](?=[a-z\d])|(?<=\d) (?=\d{2,6}(?![\d.,]))){3,30})(?<=\d[a-z\d]{0,8})`,
      'dgu',
    ),
  ],
  // A birth year alone, or a birth date with characters that OCR misread.
  [
    'BIRTH_DATE',
    /(?<!\p{L})(?:geb\.|geboren|geburtsdatum|jahrgang|jg\.|dob|born)(?: am| in)?[ :]{0,3}(?<value>(?=\S?\d)[\dosil|]{1,4}(?:[.,/-]{1,2}[\dosil|]{1,6}){1,2}|(?:19|20)\d\d)/dgu,
  ],
  // Insurance numbers, and digit sequences that are too long for a measurement.
  [
    'ID',
    /(?<![\p{L}\d]|\d[.,])(?:[a-z]{0,3}-?\d{8,20}|756(?:\.\d{4}){2}\.\d\d|\d{3}-\d\d-\d{4}|[a-z]\d{4,7}\/\d{2,4})(?![\p{L}\d])/gu,
  ],
  [
    'ADDRESS',
    new RegExp(
      String.raw`(?:^|\t|[,.] )${ADDRESS_LABEL}(?: \([^()]{1,40}\))? ?[:\t]\s{0,3}(?<value>[^\t@]{3,100})(?=\t|$)`,
      'dgu',
    ),
  ],
];
const RESIDENCE_PATTERN = new RegExp(String.raw`${RESIDENCE_CUE}:? |(?<=\.\s?\d{4},? )aus `, 'gu');
const RESIDENCE_VALUE = new RegExp(
  String.raw`^(?:(?:[A-Z]{1,2}-)?\d{4,5}[ -])?${CITY}(?: ${NAME_WORD})?(?: ${HOUSE_NUMBER})?`,
  'u',
);

function findStreets(text: string): Span[] {
  return /\d/.test(text) ? findSpans(text, STREET_PATTERN) : [];
}

function findAddresses(
  { text, foldedText }: LineText,
  previousText: string,
  nextText: string,
): Span[] {
  const streets = findStreets(text);
  const cities = findSpans(text, CITY_PATTERN);
  const spans = [...streets, ...cities];
  const addMatch = (pattern: RegExp, start: number, end: number): void => {
    const match = pattern.exec(text.slice(start, end));
    if (match)
      spans.push({
        start: start + match.index + match[0].search(/[\p{L}\d]/u),
        end: start + match.index + match[0].length,
      });
  };

  const startsWithCity = (otherText: string): boolean =>
    otherText.slice(0, 80).search(CITY_PATTERN) === 0;

  for (const { end } of streets) addMatch(CITY_AFTER_STREET, end, end + 80);
  if (previousText.length < 80 && findStreets(previousText).length > 0)
    addMatch(CITY_AFTER_STREET, 0, 80);
  for (const { start } of cities) addMatch(STREET_BESIDE_CITY, Math.max(0, start - 80), start);
  const isBesideCity =
    startsWithCity(nextText) || (startsWithCity(previousText) && text.trimEnd().endsWith(','));
  if (text.length < 60 && isBesideCity) addMatch(STREET_BESIDE_CITY, 0, 60);
  for (const { end } of findSpans(foldedText, RESIDENCE_PATTERN))
    addMatch(RESIDENCE_VALUE, end, end + 80);
  return spans;
}

/** Finds e-mail addresses, phone numbers, identifiers and postal addresses in one line. */
export function findContactDetails(
  line: LineText,
  previousText: string,
  nextText: string,
): MaskedSpan[] {
  return [
    ...FOLDED_TEXT_RULES.flatMap(([kind, pattern]) =>
      findSpans(line.foldedText, pattern).map((span) => ({ ...span, kind })),
    ),
    ...findAddresses(line, previousText, nextText).map((span): MaskedSpan => ({
      ...span,
      kind: 'ADDRESS',
    })),
  ];
}
