import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import { REPOSITORY } from '../tools';
import { findShippedPackages, type Manifest } from './findShippedPackages';
import { OTHER_LIBRARIES } from './otherLibraries';

interface Library {
  name: string;
  licence: string;
  notice: string;
  terms: string;
}

const COPYRIGHT_LINES = /^[ \t]*Copyright (?:\([cC]\)|©|\d|OpenJS|JS Foundation).*$/gm;
const MIT_TITLE = /^[\s#(]*(The )?MIT License( \(MIT\))?\)?/;

function standardTerms(licence: string): string {
  const file = join(__dirname, 'texts', `${licence}.txt`);
  return existsSync(file) ? readFileSync(file, 'utf8') : '';
}

/** Parts a licence file into its owners and its terms, since most files share their terms. */
function readLicenceFile(file: string): Pick<Library, 'notice' | 'terms'> {
  const text = readFileSync(file, 'utf8');
  const owners = text.match(COPYRIGHT_LINES) ?? [];
  return {
    notice: owners.map((line) => line.trim()).join('\n'),
    terms: text.replace(COPYRIGHT_LINES, '').replace(MIT_TITLE, ''),
  };
}

function describePackage([folder, { name, license: licence, author }]: [string, Manifest]): Library {
  const file = readdirSync(folder)
    .sort()
    .find((entry) => /^licen[cs]e/i.test(entry));
  if (file) return { name, licence, ...readLicenceFile(join(folder, file)) };
  const terms = standardTerms(licence);
  if (!terms) throw new Error(`${name} has no licence file. Add ${licence}.txt to scripts/licences/texts.`);
  const owner = (typeof author === 'object' ? author.name : author) ?? `the authors of ${name}`;
  return { name, licence, notice: `Copyright (c) ${owner}`, terms };
}

/** Joins the lines of each paragraph, so that the text wraps to a phone's width. */
function reflow(text: string): string {
  return text
    .replace(/^-{3,}\s*$/gm, '')
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

const wordsOf = (text: string) => text.replace(/\W+/g, '');

/** Every third-party work that ships. Terms with the same words are kept once. */
export function collectLicences() {
  const all: Library[] = [
    { name: 'Barlow', licence: 'OFL-1.1', ...readLicenceFile(join(REPOSITORY, 'assets/fonts/OFL.txt')) },
    ...OTHER_LIBRARIES.map(([name, licence, notice]) => ({
      name,
      licence,
      notice,
      terms: standardTerms(licence),
    })),
    ...[...findShippedPackages()].map(describePackage),
  ];
  const libraries = sortBy(uniqBy(all, 'name'), ({ name }) => name.replace('@', '').toLowerCase());
  const terms = uniqBy(
    libraries.map((library) => reflow(library.terms)),
    wordsOf,
  );
  const wordings = terms.map(wordsOf);
  return {
    libraries: libraries.map(({ terms: own, ...library }) => ({
      ...library,
      termsIndex: wordings.indexOf(wordsOf(own)),
    })),
    terms,
  };
}
