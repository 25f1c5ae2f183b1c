/** Wraps `S` elements in the payload of one plan page. */
export function createPlanPayload(sections, rootAttributes = '') {
  return (
    `<MP v="028" U="00112233445566778899AABBCCDDEEFF" l="de-DE" ${rootAttributes}>` +
    '<P g="Anna" f="Sommerfeld" b="19510314"/><A n="Praxis" t="2027-01-08T10:30:00"/>' +
    `${sections}</MP>`
  );
}
