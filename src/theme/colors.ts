const light = {
  primary: '#0F766E',
  onPrimary: '#FFFFFF',
  tint: '#E3F3F0',
  background: '#F6F8F9',
  card: '#FFFFFF',
  line: '#DFE4E7',
  /** The edge of a field or a switch, which has to stand out more than a dividing line. */
  outline: '#84919B',
  text: '#17201F',
  muted: '#566370',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#C62828',
  onDanger: '#FFFFFF',
  dangerTint: '#FDECEC',
  toast: '#17201F',
  onToast: '#ECF1F0',
  toastAction: '#4FD1BC',
  /** A mark drawn on a workplace's colour, or the thumb of a switch. */
  onColor: '#FFFFFF',
  scrim: '#00000066',
  shadow: '#17201F14',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  primary: '#4FD1BC',
  onPrimary: '#06241F',
  tint: '#143531',
  background: '#0F1415',
  card: '#1A2123',
  line: '#2D373A',
  outline: '#66757B',
  text: '#ECF1F0',
  muted: '#9FADB3',
  warning: '#FCD34D',
  warningTint: '#382C0E',
  danger: '#FCA5A5',
  onDanger: '#3B0A0A',
  dangerTint: '#3B1D1D',
  toast: '#323E41',
  onToast: '#ECF1F0',
  toastAction: '#4FD1BC',
  onColor: '#FFFFFF',
  scrim: '#00000099',
  shadow: '#00000040',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

export const workplaceColors = {
  blue: '#2563EB',
  green: '#0F766E',
  orange: '#D97706',
  pink: '#DB2777',
  purple: '#9333EA',
  grey: '#64748B',
};

/** A `#RRGGBB` colour at 10% opacity, which text stays readable on in either scheme. */
export function tintOf(color: string): string {
  return `${color}1A`;
}
