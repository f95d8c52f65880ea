import { palettes } from '@/theme';

/** Makes the phone's colour tokens CSS variables of the same names. */
export function followColorScheme(): void {
  const prefersDark = matchMedia('(prefers-color-scheme: dark)');

  function apply() {
    for (const [name, color] of Object.entries(palettes[prefersDark.matches ? 'dark' : 'light'])) {
      document.documentElement.style.setProperty(`--${name}`, color);
    }
  }

  apply();
  prefersDark.addEventListener('change', apply);
}
