export const StageScreen = () => null;
