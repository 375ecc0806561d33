export const MidiScreen = () => null;
