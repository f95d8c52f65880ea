import type { Report } from '@/domain/report';

/** `doba-2026-10-ward-a`, with no extension. A name with no letter or digit is replaced by the id. */
export function reportFileName({ month, workplace }: Pick<Report, 'month' | 'workplace'>): string {
  if (workplace === null) return `doba-${month}`;
  return `doba-${month}-${slugify(workplace.name) || slugify(workplace.id)}`;
}

/** Keeps only letters and digits, of any script. Latin letters lose their accents. */
function slugify(text: string): string {
  const words = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/([a-z])\p{M}+/gu, '$1')
    // The one Polish letter that Unicode does not split into a letter and an accent.
    .replace(/ł/g, 'l')
    .normalize('NFC')
    .match(/[\p{L}\p{N}]+/gu);
  return words?.join('-') ?? '';
}
