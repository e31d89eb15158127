/** How each game of the pair is marked. The line style tells them apart without colour. */
export const SIDES = [
  { index: 0, label: 'First game', color: 'primary', isDashed: false },
  { index: 1, label: 'Second game', color: 'effort', isDashed: true },
] as const;

export type Side = (typeof SIDES)[number];
