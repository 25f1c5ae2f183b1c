import type { ScanTarget } from '@/lib/device';

/** Invented patients, with PZNs of the starter table. 01234562 is valid, and in no table. */
function createPlanCode(sections: string, pageAttributes = ''): string {
  return (
    `<MP v="028" U="0F1E2D3C4B5A69788796A5B4C3D2E1F0" l="de-DE"${pageAttributes}>` +
    '<P g="Anna" f="Sommerfeld" b="19510314"/><A n="Praxis am Markt" t="2027-01-08T10:30:00"/>' +
    `${sections}</MP>`
  );
}

export const SAMPLE_CODES: Record<ScanTarget, Record<string, string>> = {
  plan: {
    'Plan with 4 lines': createPlanCode(
      '<S><M p="1983625" m="1" du="1" r="Bluthochdruck"/>' +
        '<M p="2950970" m="1" v="1" du="1" i="zu den Mahlzeiten"/>' +
        '<M p="1234562" h="1/2" du="1"/></S>' +
        '<S c="411"><M p="5499079" t="max. 3" du="1" r="Schmerzen"/></S>',
    ),
    'Not a plan': 'https://example.org/',
    'Page 1 of 2': createPlanCode(
      '<S><M p="1983654" m="1" du="1" r="Bluthochdruck"/>' +
        '<M p="2950970" m="1" du="1" i="zu den Mahlzeiten"/></S>' +
        '<S c="425"><M f="Tabl" wo="1" v="1" du="1"><W w="Methotrexat" s="10 mg"/></M></S>',
      ' a="1" z="2"',
    ),
    'Page 2 of 2': createPlanCode(
      '<S c="424"><M f="Tabl" m="1" v="1" du="1" i="für 7 Tage"><W w="Cefuroxim" s="500 mg"/></M></S>' +
        '<S c="414"><R t="Harnstoffcreme 5 %" x="abends auf die Hände"/>' +
        '<X t="Bitte bringen Sie den Plan zu jedem Termin mit."/></S>',
      ' a="2" z="2"',
    ),
  },
  package: {
    'Ramipril, DataMatrix': '01041500198362541729063010A1B2\x1d21SERIAL1',
    'Ibuprofen, Code 39': '-05499079',
    'Unknown PZN': '-01234562',
    'No PZN': '4012345678901',
  },
};
