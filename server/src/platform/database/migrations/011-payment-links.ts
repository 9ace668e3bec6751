export const paymentLinksScript = ``;
