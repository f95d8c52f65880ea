import { buildReport } from '@/domain/report';

import { inWarsawAt } from './builders';

export const PROFILE = { fullName: 'Test Doctor', licenseNo: '1234567' };

export function aReport(records, { now = '2026-11-03T10:00', ...request } = {}) {
  return buildReport(
    { month: '2026-10', workplaceId: null, profile: PROFILE, ...request },
    records,
    inWarsawAt(now),
  );
}
