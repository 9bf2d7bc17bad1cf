export const DeckScreen = () => null;
