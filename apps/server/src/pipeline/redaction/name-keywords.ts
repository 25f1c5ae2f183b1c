import { buildKeywordSource } from '../entity-extraction/text-matching.js';

function compileWordList(...keywordLists: string[]): RegExp {
  return new RegExp(`^${buildKeywordSource(...keywordLists)}$`, 'u');
}

/** Forms of address. The name that follows may be the patient's. */
export const HONORIFIC = compileWordList(
  'herr, herrn, hr, hrn, frau, fr, frl, familie, mr, mrs, ms, miss, mx, monsieur, madame, mme, mlle',
  'sayın, bay, bayan, sr, sra, señor, señora, don, doña, sig, signor, signora, pan, pani, pana, dl, dna, domnul, doamna, gospodin, gospođa, senhor, senhora, κος, κα, السيد, السيدة, آقای, خانم',
);

/** Academic titles and staff roles that precede a name. */
export const TITLE = compileWordList(
  'dr, drª, dra, dres, ddr, prof, professor*, doz, priv-doz, univ-prof, mag, dipl, dipl-*, oa, oä, doktor, doctor, docteur, pr, dott, dottor*, uzm, lek, врач, лікар, д-р, δρ, الدكتور, الدكتورة, دکتر',
  'kollege, kollegin, gez, oberarzt, oberärztin, chefarzt, chefärztin, assistenzarzt, assistenzärztin, stationsarzt, stationsärztin',
);

/** Titles that are ordinary words or letters unless a dot follows: Polish `lek` is a medicine. */
export const DOTTED_TITLE = compileWordList('pract, lek, د');

/** Parts of a title that alone announce no name: `ASS`, `PD` and `prim.` are clinical terms too. */
export const TITLE_PART = compileWordList(
  'pd, priv, univ, prim, pract, psych, päd, ing, ass, med, dent, rer, nat, habil, mult, univer*, phil, sc, hum, ssa',
);

export const NAME_PARTICLE = compileWordList(
  'von, van, de, der, den, zu, ten, ter, di, da, del, dos, du, le, la, al, el, bin, ben, ibn',
);

export const PATIENT_NOUN = compileWordList(
  'patient, patientin, patienten, pat, patiente, kind, sohn, tochter, ehemann, ehefrau, mutter, vater, schwester, bruder, betreuer*, lebensgefährt*, wife, husband, daughter, son, paciente, paziente, pacjent, pacjentka, пациент, пациентка, пацієнт, пацієнтка, pacientul, pacienta, pacijent, pacijentica',
);
/** A family history does not list partners, so a single noun after one of these is a given name. */
export const PARTNER_NOUN = compileWordList(
  'ehefrau, ehemann, gattin, gatte, partner, partnerin, lebensgefährt*, lebenspartner*',
);
export const PATIENT_INTRODUCTION =
  /(?:[il]hre[nmr]?|unsere?[nmr]?|gemeinsame[nmr]?|o\. ?g\.|genannte[nr]?|your|our|votre|notre) {1,2}$/;

/** Capitalized words that end a name: roles, field labels, institutions and sentence starts. */
export const NON_NAME = compileWordList(
  '*arzt, *ärztin, *ärzte, kolleg*, patient*, pat, *klinik*, *krankenhaus, *spital, *praxis, *zentrum, institut*, *abteilung, *station, *ambulanz, labor*, *medizin, *logie, *chirurgie, *therapeut*, leit*, ltd, direktor*, vorstand, primar*, sekretariat, partner, damen, herren, fa, fä, md, phd, msc, bsc, mba',
  'geb, geboren, geburts*, geschlecht, alter, name, vorname, nachname, datum, *nummer, *nr, *-nr, *mittag, abend, fall, fn, id, tel, telefon, fax, e-mail, *straße, *strasse, str, adresse, wohnhaft, seite, *diagnose*, *befund*, *bericht, *brief, anamnese, betreff, betrifft, betr, anlage*, männlich, weiblich, kasse, *versicherung, zuweisung, eingang, auftrag, aufnahme, entlassung, *medikation, *plan, grüße*, gruß',
  'der, die, das, dem, ein, eine, wir, sie, er, es, ihr, ihre, ihren, ich, am, im, in, an, bei, mit, vom, zur, zum, für, und, über, nach, sehr, bitte, keine, dieser, dieses',
  'summary, report, letter, discharge, results, laboratory, centre, center, practice, surgery, dob, born, date, sex, gender, age, male, female, mrn, nhs, address, ward, hospital, clinic, consultant, registrar, physician, department, the, we, he, she, sir, madam, colleague*, team, re, né, née, sexe, nom, prénom*, médecin, service, cabinet, confrère, consœur',
  'doğum, fecha, data, дата, ημερομηνία, تاريخ, العمر',
);

/** German noun endings that family names rarely have. */
export const COMMON_NOUN =
  /(?:ung|ungen|heit|keit|tion|tionen|itis|ose|pathie|therapie|schmerzen|beschwerden)$/;

/** Field labels whose value is a person's name. */
export const NAME_LABEL = new RegExp(
  String.raw`(?:${buildKeywordSource(
    'name, vorname*, nachname, familienname, geburtsname, patientenname, patient, patientin, patient/in, patient(in), pat., versicherte*, betreff, betrifft, betr., für, ansprechpartner*, angehörige*, betreuer*, operateur*, assistenz, anästhesist*, untersucher*, befunder*, befundet, freigabe, diktat, zuweiser*, einsender*, *arzt, *ärztin',
    'surname, re, next of kin, nom, prénom, prénom(s), nom de naissance, prénom(s) de naissance, prénom utilisés, patiente',
    'adı soyadı, ad soyad, hasta adı, hasta, adı, soyadı, nombre, apellidos, paciente, nome, cognome, paziente, nazwisko, imię, pacjent*, фио, ф.и.о., пациент*, фамилия, піб, п.і.б., пацієнт*, прізвище, nume, prenume, pacient*, ονοματεπώνυμο, επώνυμο, όνομα, ασθενής, prezime, ime, pacijent*, utente, الاسم, اسم المريض, المريض, نام, نام خانوادگی, نام بیمار, بیمار',
  )}(?: ?:| ?[\t|])|${buildKeywordSource(
    'erstellt von, validiert von, validiert durch, freigegeben von, freigegeben durch, unterzeichnet von, eingegeben von, diktiert von, signed by, reported by, validé* par',
  )}:?)`,
  'gu',
);

export const CLOSING_FORMULA = new RegExp(
  buildKeywordSource(
    'grüße*, gruß, hochachtungsvoll, sincerely, regards, faithfully, cordialement, confraternellement, saygılarımla, atentamente, saluti, poważaniem, уважением, повагою',
  ),
  'u',
);

/** A professional role or degree, which stands after or below a signature. */
export const ROLE = /^(?:(?!haus)\p{L}{0,20}(?:arzt|arztin)|md|phd|consultant|registrar|medecin)$/u;

export const GREETING = compileWordList('liebe, lieber, hallo, dear, cher, chère');

/** Context in which a family name is an eponym or a common noun. */
export const EPONYM_PREFIX =
  /(?<!\p{L})(?:morbus|m\.|nach|typ|maladie de|syndrome de|der|die|das|dem|des|am|im|linke[nrm]?|rechte[nrm]?) $/u;
export const EPONYM_SUFFIX =
  /^- und|^(?:'s)?[ -](?:syndrom|krankheit|disease|zeichen|sign|test|reflex|kontraktur|fraktur)/u;
