export const mapColors = {
  light: { land: '#EFE7D9', road: '#FFFCF6', park: '#D6E1C3', water: '#C6DBDE', border: '#CDBDA9' },
  dark: { land: '#1E1813', road: '#362B21', park: '#1E2819', water: '#17282E', border: '#4A3B2E' },
};

export type MapColors = (typeof mapColors)['light'];
