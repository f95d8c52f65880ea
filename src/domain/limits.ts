/** The bounds that the forms and the backup reader share. */
export const LIMITS = {
  workplaceNameLength: 60,
  templateLabelLength: 60,
  noteLength: 500,
  fullNameLength: 120,
  licenseNoLength: 40,
  templateMinutes: 2880,
  entryHours: 72,
  earliestYear: 1900,
  monthlyLimitHours: 744,
  hourlyRate: 100_000,
  latitude: 90,
  longitude: 180,
  radiusM: 50_000,
  backupBytes: 32 * 1024 * 1024,
} as const;
