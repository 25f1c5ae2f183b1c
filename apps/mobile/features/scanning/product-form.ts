/** Equal to the medication tracker's dosage forms. */
export type ProductForm =
  'tablet' | 'capsule' | 'drops' | 'liquid' | 'injection' | 'inhaler' | 'cream' | 'patch' | 'other';

/** The first match wins. `ifaCodes` are those of plans up to 2.7; `pattern` matches German names. */
const FORM_RULES: { form: ProductForm; ifaCodes: string; pattern: RegExp }[] = [
  { form: 'other', ifaCodes: 'VTA VKA', pattern: /vag|rekt|kombi|nas.*spr|mundspr/i },
  { form: 'inhaler', ifaCodes: 'DOS HPI IKA IHA IHP INH INL', pattern: /inh|aerosol|dosierspray/i },
  {
    form: 'injection',
    ifaCodes: 'AMP FER IFE ILO IIL ISU PEN SRI ZAM',
    pattern: /inj|infus|spritze|ampull|\bpen\b/i,
  },
  {
    form: 'tablet',
    ifaCodes: 'TAB FTA FMR LTA MTA TKA TMR UTA RET RUT TVW BTA KTA LUT SMT SUT TLE TSE DRA DRM RED',
    pattern: /tab|drag/i,
  },
  { form: 'capsule', ifaCodes: 'KAP HKM HKP HVW KMP KMR WKA WKM REK', pattern: /kaps/i },
  { form: 'drops', ifaCodes: 'TRO TEI ATR ATO NTR OHT', pattern: /trop/i },
  { form: 'patch', ifaCodes: 'PFL PFT', pattern: /pflast/i },
  { form: 'cream', ifaCodes: 'CRE SAL GEL FET PST AUS AUG NSA', pattern: /cre|salb|gel\b|paste/i },
  {
    form: 'liquid',
    ifaCodes: 'LOE LSE SAF SIR SUS SUE FLE FLU TSA',
    pattern: /lösung|saft|sirup|susp/i,
  },
];

/** `formText` is an IFA code such as `FTA`, or a German name or abbreviation such as `Tabl`. */
export function getProductForm(formText: string): ProductForm {
  const rule =
    FORM_RULES.find(({ ifaCodes }) => ifaCodes.split(' ').includes(formText)) ??
    FORM_RULES.find(({ pattern }) => pattern.test(formText));
  return rule?.form ?? 'other';
}
