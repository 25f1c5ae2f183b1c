import { compileKeywords } from '../text-matching.js';

/** Wording that limits when a dose is taken: weekly, as needed, for a period, or tapering. */
export const SCHEDULE = compileKeywords(
  'montag*, dienstag*, mittwoch*, donnerstag*, freitag*, samstag*, sonntag*, mo., wöchentl*, woche*, monat*, jeden, alle, *bedarf*, b.b., max., maximal, ausschleich*, reduzier*, reduktion, steiger*, erhöh*, nach plan, nach schema, nach inr, tage*, tag nach, folgetag, morgens, mittags, abends, zur nacht, täglich, tgl.',
  'monday*, tuesday*, wednesday*, thursday*, friday*, saturday*, sunday*, weekly, week*, every, as needed, as required, prn, taper*, days, daily, at night',
  'lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche, semaine*, hebdomadaire, si besoin, jours, matin, soir',
);

export const AS_NEEDED = compileKeywords(
  '*bedarf*, reserve*, as needed, as required, prn, si besoin',
);

export const DISCONTINUED = compileKeywords(
  'abgesetzt*, absetzen, pausiert*, pausieren, pause, beendet, gestoppt, stopp, stop, ausgesetzt, entfällt, nicht einnehmen, nicht mehr, nicht weiter',
  'discontinu*, stopped, ceased, withheld, on hold, paused, arrêt*, suspendu*, interrompu*',
  'kesildi, suspendid*, suspender, se suspende, sospes*, sospendere, odstawić, odstawion*, отмен*, відмін*, скасован*, întrerupt*, oprit*, διακοπή, διεκόπη, ukinut*, suspenso, suspensa, suspensos, إيقاف, قطع',
);

/** Makes a stop word negated, conditional or future, so that the medication is still taken. */
export const DEFERRED_STOP = compileKeywords(
  'nicht absetzen, nicht abgesetzt, nicht pausier*, nicht eigenmächtig, nicht abrupt, keinesfalls, ohne pause, pause beendet, nicht mehr als, dann, danach, anschließend, falls, wenn, sobald, werden, wieder, tage pause, vor op, vor der',
  'do not, not stop*, not be, then, if, before, restarted, resumed, ne pas, puis, si',
  'no suspender, no se suspende, não suspender, non sospendere, nie odstaw*, не отмен*, не відмін*, عدم',
);
/** Austrian and Swiss stop words. They have other meanings unless they end the statement. */
export const FINAL_STOP_WORD = /^\s*(?:wurde )?(?:ex|sistiert)[.!]?\s*$/;
export const STOP_REQUEST = compileKeywords(
  'absetzen, pausieren, nicht einnehmen, stopp, stop, discontinue, arrêter',
);
export const IMMEDIATELY = compileKeywords('sofort, heute, jetzt, seit, now, today');
export const TIME_CONDITION = compileKeywords('nach, in, ab, am, bei, vor, after, on, après, dans');

/** Directly before a dose, makes it an upper limit rather than a schedule. */
export const DOSE_LIMIT = /(?:bis|bis zu|max\.?|maximal|hochstens|up to|jusqu'a) ?$/;

/** Marks a line of a medication list that gives neither a strength nor a dose pattern. */
export const INTAKE = compileKeywords(
  '*bedarf*, b.b., morgens, mittags, abends, zur nacht, täglich, tgl., wöchentl*, nach plan, nach schema, nach inr, nach bz, einheiten, hub, hübe, beutel, daily, as needed, at night, par jour',
);

export const REPLACED =
  /(?:umstellung|wechsel|wechselten|umgestellt|stellten|switched|changed)(?: \p{L}{2,12}){0,2} (?:von|from) $|(?:statt|anstelle von|instead of) $/u;

/** Follows the name of the former drug: `Ramipril wurde auf Candesartan umgestellt`. */
export const REPLACED_BY =
  /^[^;]{0,20} (?:wurde|haben wir) (?:(?!nicht)[\p{L} ]){0,40}(?:auf|durch) \p{L}[^.;]{0,60} (?:umgestellt|ersetzt)/u;

/** Ends the statement of the former drug: `Simvastatin 20 mg ersetzt durch`. */
export const SUCCESSOR_INTRODUCTION =
  /(?<!nicht |wird )(?:ersetzt durch|umgestellt auf|replaced by|switched to) +$/;

/** Stands between a former and a new strength: `von 5 mg auf 10 mg`. */
export const STRENGTH_CHANGE = /^ ?(?:auf|to|->|→) ?$/;

/** Precedes a drug that only times or justifies another one: `am Tag nach MTX`. */
export const REFERENCE =
  /(?<!\p{L})(?:nach|vor|unter|wegen|wahrend|solange|after|before|while on) $/u;

/** The sentence reports an allergy, a single administration or a drug to avoid. */
export const NOT_PRESCRIBED = compileKeywords(
  '*allergi*, allergy, *unverträglich*, intoleran*, cave, kontraindi*, kein, keine, verzicht*, meiden, vermeiden, avoid, erhielt, verabreicht, bolus, einmalig*, *spiegel, received, administered',
);

export const RECOMMENDATION = compileKeywords(
  'empfehl*, empfohlen, bitte, bitten, recommend*, please',
);

export const ADMISSION_HEADING = compileKeywords(
  'aufnahme*, vormedikation, hausmedikation, bisherige*, häusliche*, einweisung, letzte, verabreichte*, admission, previous, entrée',
);

/** Capitalized words that stand before an amount without naming a medication. */
export const NON_NAME = compileKeywords(
  '*dosis, *dosierung, *therapie, *ung, *ungen, *gabe, *medikation, *menge, *gewicht, *volumen, *verlust, restharn, größe, tag, tage*, woche*, monat*, uhr, stent, typ, grad, stadium, tel., fax, seite, zimmer, station, patient*, bedarf, *beginn, *kontrolle, pause, neu, weiter, plan, schema',
  'der, die, das, dem, den, ein, eine, mit, von, bei, ab, bis, für, und, oder, dann, danach, zuletzt, bitte, unter, auf, in, am, im, an, je, wir, sie, er, es, nach, zur, zum, zusätzlich, aktuell, morgens, mittags, abends, täglich, max., ca., abgesetzt, pausiert, absetzen',
  'the, take, then, with, of, and, start*, stop*, continue*, dose, weight, new, puis, prendre, le, la, de, et',
);

export const DOSAGE_FORM = compileKeywords(
  '*tablette*, *tabl., *tbl., tab., tabs, *kapsel*, kps., kaps., tropfen, *tropfen, tr., trpf., *lösung, suspension, *salbe, *creme, gel, *pflaster, stück, stk., supp., tablet*, capsule*, comprimé*, cp, gélule*, p.o., oral',
);
