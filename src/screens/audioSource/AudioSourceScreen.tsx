export const AudioSourceScreen = () => null;
