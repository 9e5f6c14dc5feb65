export const CHANGE_OF_MIND_DAYS = 7;
export const FAULTY_GOODS_MONTHS = 3;
/** Charged for a change of mind only. */
export const RETURN_SHIPPING_FEE_WON = 3000;
