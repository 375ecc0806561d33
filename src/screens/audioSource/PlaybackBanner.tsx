export const PlaybackBanner = () => null;
