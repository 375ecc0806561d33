import licences from '../../assets/licences.json';
import { dependencies } from '../../package.json';
import { collectLicences } from '../../scripts/licences/collectLicences';

test('the licence list is current (if not, run `npm run build:licences`)', () => {
  expect(licences).toEqual(collectLicences());
});

test.each(['Barlow', 'FLAC', ...Object.keys(dependencies)])('%s is listed with its terms in full', (name) => {
  const library = licences.libraries.find((listed) => listed.name === name);
  expect(licences.terms[library.termsIndex]).toMatch(/AS IS/i);
});
