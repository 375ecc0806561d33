import mediumUrl from '../../../assets/fonts/Barlow-Medium.woff2';
import regularUrl from '../../../assets/fonts/Barlow-Regular.woff2';
import semiBoldUrl from '../../../assets/fonts/Barlow-SemiBold.woff2';

/** CSS that gives a page the fonts that the phone projects bundle. */
export const FONT_FACES = Object.entries({ Regular: regularUrl, Medium: mediumUrl, SemiBold: semiBoldUrl })
  .map(
    ([weight, url]) =>
      `@font-face { font-family: Barlow-${weight}; src: url("${url}"); font-display: swap; }`,
  )
  .join('\n');
