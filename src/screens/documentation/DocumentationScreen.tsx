export const DocumentationScreen = () => null;
