import { strToU8, zipSync } from 'fflate';

import { readBfarmDelivery } from './read-bfarm-delivery';

function readProduct({ form = 'Tablette', tradeName, substances }) {
  const productLines = tradeName
    ? ['RMP_PZN|RMP_PFM_PUT_LONG|RMP_MPD_NAME', `01234562|${form}|${tradeName}`]
    : ['RMP_PZN|RMP_PFM_PUT_LONG', `01234562|${form}`];
  const substanceLines = [
    'RSE_KEY|RPP_KEY|RSE_SUBSTANCE_NAME|RSE_SUBSTANCE_STRENGTH',
    ...substances.map((substance, index) => `01234562-1-${index}|01234562-1|${substance}`),
  ];
  const archive = zipSync({
    '20270101-REFERENCE_MEDICINAL_PRODUCT.dsv': strToU8(productLines.join('\r\n')),
    '20270101-REFERENCE_SUBSTANCE.dsv': strToU8(substanceLines.join('\r\n')),
  });
  return readBfarmDelivery(archive).get('01234562');
}

test('names a product by its substances where the delivery has no trade names', () => {
  expect(readProduct({ substances: ['Alpha (Ph.Eur.)|.5 mg', 'Beta|25 mg'] })).toEqual({
    name: 'Alpha / Beta',
    strength: '0.5 mg / 25 mg',
    form: 'tablet',
  });
});

test('prefers the trade name and its strength', () => {
  expect(
    readProduct({ tradeName: 'Muster 1000 mg Filmtabletten', substances: ['Alpha|780 mg'] }),
  ).toEqual({ name: 'Muster', strength: '1000 mg', form: 'tablet' });
});

test('does not give the content of a patch as its strength', () => {
  expect(readProduct({ form: 'Pflaster', substances: ['Alpha|12.375 mg'] }).strength).toBeNull();
});

test('names the file that an archive lacks', () => {
  expect(() => readBfarmDelivery(zipSync({}))).toThrow('MEDICINAL_PRODUCT.dsv');
});
