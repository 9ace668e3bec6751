export const cardsScript = ``;
