import { palettes } from '../colors';

/** As WCAG 2 defines it. */
function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

function luminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['light', 'dark'])('in the %s scheme', (scheme) => {
  it.each([
    ['muted', 'background'],
    ['muted', 'tint'],
    ['primary', 'background'],
    ['primary', 'tint'],
    ['onPrimary', 'primary'],
    ['warning', 'warningTint'],
    ['danger', 'dangerTint'],
    ['onDanger', 'danger'],
    ['onToast', 'toast'],
    ['toastAction', 'toast'],
  ])('%s text is readable on %s', (foreground, background) => {
    expect(
      contrast(palettes[scheme][foreground], palettes[scheme][background]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
