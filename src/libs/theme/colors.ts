export const lightColors = {
  background: '#FFFFFF',
  card: '#FFFFFF',
  surface: '#F5F5F5',
  border: '#E8E8E8',
  borderStrong: '#C9C9C9',
  controlOutline: '#8A8A8A',
  skeleton: '#E4E4E4',

  text: '#2A2A2A',
  textSecondary: '#666666',

  primary: '#2A2A2A',
  onPrimary: '#FFFFFF',

  accent: '#E4760F',
  onAccent: '#1C1C1C',
  accentTint: '#FCECDD',
  onAccentTint: '#9A4A00',

  profit: '#1B7F3B',
  profitTint: '#EDF7F0',
  loss: '#C62828',
  lossTint: '#FDECEA',
  issue: '#FFE08A',
  onIssue: '#4D3600',

  // A summary panel that is dark in both themes.
  hero: '#2A2A2A',
  onHero: '#FFFFFF',
  onHeroSecondary: '#C9C9C9',
  onHeroProfit: '#4CD07D',
  onHeroLoss: '#FF8A80',
  heroTrack: '#585858',

  mapArea: 'rgba(228, 118, 15, 0.2)',
  photoScrim: '#000000',
  onPhoto: '#FFFFFF',
  switchThumb: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(0, 0, 0, 0.12)',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#1C1C1C',
  card: '#2A2A2A',
  surface: '#333333',
  border: '#3D3D3D',
  borderStrong: '#585858',
  skeleton: '#444444',

  text: '#F5F5F5',
  textSecondary: '#B0B0B0',

  primary: '#F5F5F5',
  onPrimary: '#1C1C1C',

  accentTint: '#47311C',
  onAccentTint: '#FFB56B',

  profit: '#4CD07D',
  profitTint: '#21382A',
  loss: '#FF8A80',
  lossTint: '#472624',

  hero: '#333333',

  backdrop: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.45)',
};
