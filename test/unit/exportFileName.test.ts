import fc from 'fast-check';
import { exportFileName } from '../../src/services/audioExport/exportFileName';

test.each([
  ['Organ loop', 'Organ loop (Gyrefold).wav'],
  ['Take 1.2.MP3', 'Take 1.2 (Gyrefold).wav'],
  ['../a/b: "c".flac', 'a b c (Gyrefold).wav'],
  ['a\u202Egpj.flac', 'a gpj (Gyrefold).wav'],
  ['.wav', '(Gyrefold).wav'],
])('"%s" is exported as "%s"', (source, expected) => {
  expect(exportFileName(source)).toBe(expected);
});

test('any name gives one visible file that every file system takes', () => {
  const property = fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (source) => {
    const name = exportFileName(source);
    expect(name).toMatch(/^[^. ][^\p{Cc}\\/:*?"<>|]*\.wav$/u);
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  });
  fc.assert(property, { seed: 11 });
});
