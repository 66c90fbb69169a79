import { sortNaturally } from '../text/naturalOrder';

export const WALKING_ORDERS = ['bySide', 'byNumber'] as const;
export type WalkingOrder = (typeof WALKING_ORDERS)[number];

/** `bySide` goes up the odd numbers and back down the even ones. */
export function sortForWalking<House extends { houseNo: string }>(
  houses: readonly House[],
  order: WalkingOrder,
): House[] {
  const ascending = sortNaturally(houses, ({ houseNo }) => houseNo);
  if (order === 'byNumber') return ascending;

  const isEven = ({ houseNo }: House): boolean => parseInt(houseNo, 10) % 2 === 0;
  return [...ascending.filter((house) => !isEven(house)), ...ascending.filter(isEven).reverse()];
}
