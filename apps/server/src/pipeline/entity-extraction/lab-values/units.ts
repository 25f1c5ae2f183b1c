/** The letter `l` and the characters that OCR reads in its place. */
const LITRE = '[li1|!]';
const AMOUNT = String.raw`(?:[mµunpfkhy]|mc)?(?:g|mo${LITRE}|val|eq|u|iu|ie|ui|e|kat|osm(?:ol)?)|t|m|k|ml|l|mm|mio\.?|mill\.?|tsd\.?|giga|tera|zellen|cells|ery|leu|kopien|copies|[мнп]?к?(?:г|моль|ме|ед|од|мо)|мл|мм|тыс|млн`;
const VOLUME = String.raw`(?:[dmµunpfhy]|mc|100 ?m)?${LITRE}|mm[3³]|min|24 ?h|1? ?h|std\.?|d|kg|(?:g|m?mol)(?: ?(?:hb|[kc]rea\p{L}{0,6}\.?))?|gf|hpf|[дм]?к?л|ч|мин`;
const POWER = String.raw`(?:[x×*] ?)?10 ?(?:[\^*e°] ?\d{1,2}|[³⁶⁹]|¹²)|[x×*] ?10\d{1,2}|[x×] ?1000`;
const BODY_SURFACE = String.raw`(?: ?/ ?1[.,]73(?: ?(?:m[2²?*]?|qm))?)?`;

/** Matches a unit in folded text. Amounts such as `mg` or `IE` alone are doses, not lab units. */
export const UNIT_SOURCE = [
  String.raw`(?:${POWER}|${AMOUNT})? ?/ ?(?:${VOLUME})${BODY_SURFACE}`,
  String.raw`m?g ?%|%|‰|f${LITRE}|pg|fmol|µm[3³]|se[ck]\.?|s|mm ?hg|mm\[hg\]|mm|kpa|bpm|ratio|index|фл|пг|сек`,
  String.raw`[mµun]mo${LITRE}{2,3}|m?g${LITRE}?d${LITRE}`,
].join('|');

/** Matches a power of ten whose superscript was flattened, as in `109/l` for `10⁹/l`. */
export const FLATTENED_POWER_SOURCE = String.raw`10(?:9|12)/[lл]|10[36]/[µu]l`;

const OCR_REPAIRS: [RegExp, string][] = [
  [/μ/g, 'µ'],
  [/ ?\/ ?/g, '/'],
  [/^([x×*]? ?10)(9|12|3|6)\//, '$1^$2/'],
  [/^([mµun]mo)[lIi1|!]{2,3}$/, '$1l/l'],
  [/^(m?g)[lIi1|!]?d[lIi1|!]$/, '$1/dl'],
  [/mo[Ii1|!]/, 'mol'],
  [/\/([dmµunpfHy]?)[Ii1|!]$/, '/$1l'],
  [/^f[Ii1|!]$/, 'fl'],
  [/^[uHy](?=g\/|mol\/|I?U\/)/, 'µ'],
  [/\/[uHy](?=[lL]$)/, '/µ'],
  [/^(?:[HyuµW]W|W|[Hy][uµ])(?=g\/)/, 'µ'],
  // `/l` is narrow, so OCR drops it or reads it as one letter.
  [/^(U)[AMIl1]$/, '$1/l'],
  [/^([mµn]mol|mI?U)$/, '$1/l'],
  // No analyte is reported in picograms per litre or decilitre.
  [/^pg(?=\/d?l$)/, 'µg'],
];

export function repairUnit(unitText: string): string {
  return OCR_REPAIRS.reduce(
    (unit, [pattern, replacement]) => unit.replace(pattern, replacement),
    unitText.trim(),
  );
}
