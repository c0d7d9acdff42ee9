/** The fills of drawn objects, which keep their colors in every theme. */
export const ART_COLORS = {
  ink: '#493D34',
  cream: '#FFFBF2',
  linen: '#F0DFC0',
  butter: '#FBDD8E',
  gold: '#F6BE4B',
  orange: '#F9954D',
  crust: '#EDB56E',
  roast: '#D9823B',
  brown: '#A55F33',
  red: '#D9503F',
  pink: '#F4A79C',
  leaf: '#9CC066',
  pine: '#4F8F62',
  sky: '#9CCBE8',
  lilac: '#C6AEE0',
  steel: '#D5D2CB',
} as const;
