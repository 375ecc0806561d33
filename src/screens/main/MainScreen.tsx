export const MainScreen = () => null;
