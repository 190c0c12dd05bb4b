export const lightColors = {
  background: '#F7F1E7',
  surface: '#FFFCF6',
  surfaceMuted: '#EFE6D7',
  surfaceSelected: '#FFFCF6',
  border: '#E2D6C3',
  textPrimary: '#24160E',
  textSecondary: '#5C4A3C',
  textTertiary: '#716050',
  primary: '#3A2215',
  onPrimary: '#FFF8EC',
  accent: '#A3441A',
  accentSurface: '#F6E1CF',
  visited: '#7A4A2B',
  onVisited: '#FFF8EC',
  goBack: '#E9A820',
  onGoBack: '#24160E',
  goBackText: '#7D5200',
  goBackSurface: '#FBEBC3',
  success: '#2C663C',
  danger: '#B0261E',
  dangerSurface: '#F9E2DD',
  passportCoverStart: '#4A2A18',
  passportCoverEnd: '#24130A',
  onPassportCover: '#F6DFA8',
  onPassportCoverMuted: '#D9B978',
  scrim: 'rgba(36, 22, 14, 0.45)',
};

type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#15100C',
  surface: '#211913',
  surfaceMuted: '#2C221A',
  surfaceSelected: '#4A3B2E',
  border: '#3A2E24',
  textPrimary: '#F6EDE0',
  textSecondary: '#CDBDA9',
  textTertiary: '#A59480',
  primary: '#F3E2C7',
  onPrimary: '#24160E',
  accent: '#F0975A',
  accentSurface: '#3B2516',
  visited: '#96603A',
  onVisited: '#FFF8EC',
  goBack: '#F2B93B',
  onGoBack: '#24160E',
  goBackText: '#F2C45F',
  goBackSurface: '#3A2C10',
  success: '#7CC48A',
  danger: '#FF8A7D',
  dangerSurface: '#3D1C18',
  passportCoverStart: '#5A331C',
  passportCoverEnd: '#2A160B',
  onPassportCover: '#F6DFA8',
  onPassportCoverMuted: '#D9B978',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const stampColors = {
  light: ['#A8392B', '#1F5C73', '#2F6B3F', '#5B3F8C', '#8A4B14', '#24407A'],
  dark: ['#F08E7E', '#7CC0D8', '#86C996', '#B9A2EA', '#E2A866', '#94B0F0'],
} as const;

export const mapColors = {
  light: { land: '#EFE7D9', road: '#FFFCF6', park: '#D6E1C3', water: '#C6DBDE', border: '#CDBDA9' },
  dark: { land: '#1E1813', road: '#362B21', park: '#1E2819', water: '#17282E', border: '#4A3B2E' },
};
