const NEAR_PERCENT = 90;

export interface LimitStatus {
  level: 'below' | 'near' | 'reached' | 'over';
  /** Rounded down, so that 100% is never shown early. */
  percent: number;
  /** How far under or over the limit the month is. Never negative. */
  minutesFromLimit: number;
}

export function limitStatus(minutes: number, limitHours: number): LimitStatus {
  const limit = limitHours * 60;
  const percent = Math.floor((minutes * 100) / limit);
  const figures = { percent, minutesFromLimit: Math.abs(limit - minutes) };
  if (minutes > limit) return { level: 'over', ...figures };
  if (minutes === limit) return { level: 'reached', ...figures };
  return { level: percent >= NEAR_PERCENT ? 'near' : 'below', ...figures };
}
