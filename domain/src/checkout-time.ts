/** How long a buyer has to pay. */
export const CHECKOUT_MINUTES = 30;

/** How long they have if their order holds a share of a quota, and so keeps others from buying. */
export const HOLD_MINUTES = 10;
