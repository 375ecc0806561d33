import { sanitiseFileStem } from '../platform/sanitiseFileStem';

const EXTENSION = /\.[a-z][a-z\d]{1,3}$/i;

/** The file name to suggest for a source's export. */
export const exportFileName = (sourceName: string) =>
  `${sanitiseFileStem(sourceName.replace(EXTENSION, ''))} (Gyrefold).wav`.trim();
