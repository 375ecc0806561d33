export const PresetsScreen = () => null;
