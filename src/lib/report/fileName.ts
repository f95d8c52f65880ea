import type { Report } from '@/domain/report';

/** `doba-2026-10-ward-a`, with no ending. Only letters, digits and hyphens reach a file name. */
export function reportFileName({ month, workplace }: Pick<Report, 'month' | 'workplace'>): string {
  const plainName = (workplace?.name ?? '')
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    // The one Polish letter that Unicode does not split into a letter and an accent.
    .replace(/ł/g, 'l');
  return ['doba', month, ...(plainName.match(/[a-z\d]+/g) ?? [])].join('-');
}
