import { useState } from 'react';

import { Button, Card, Section, SplitRow, Text } from '@/components/ui';
import type { RestoreSummary, Tally } from '@/domain/backup/restore';
import { explainEntryRefusal, nameEntry } from '@/lib/i18n/entryRefusals';
import { useStoreState, useZonedNow } from '@/state/hooks';

const OUTCOMES = ['added', 'changed', 'deleted', 'keptAsNewer', 'skipped'] as const;
const SKIPPED_AT_A_TIME = 50;

export function SummaryCards({ summary }: { summary: RestoreSummary }) {
  const { t } = useStoreState('t');
  const isTouched = (tally: Tally) => OUTCOMES.some((outcome) => tally[outcome] > 0);
  return (
    <>
      <TallyCard title={t('restore.entries')} tally={summary.entries} showsZeros />
      {isTouched(summary.workplaces) && (
        <TallyCard title={t('restore.workplaces')} tally={summary.workplaces} />
      )}
      {isTouched(summary.templates) && (
        <TallyCard title={t('restore.templates')} tally={summary.templates} />
      )}
      <SkippedList summary={summary} />
    </>
  );
}

function TallyCard({
  title,
  tally,
  showsZeros,
}: {
  title: string;
  tally: Tally;
  showsZeros?: boolean;
}) {
  const { t } = useStoreState('t');
  return (
    <Section title={title}>
      <Card>
        {OUTCOMES.filter((outcome) => showsZeros || tally[outcome] > 0).map((outcome) => (
          <SplitRow
            key={outcome}
            accessible
            aria-label={`${title}, ${t(`restore.${outcome}`)}: ${tally[outcome]}`}
          >
            <Text color={tally[outcome] > 0 ? 'text' : 'muted'} fill>
              {t(`restore.${outcome}`)}
            </Text>
            <Text variant="strong" tabular>
              {tally[outcome]}
            </Text>
          </SplitRow>
        ))}
      </Card>
    </Section>
  );
}

function SkippedList({ summary: { skipped, spared, allWorkplaces } }: { summary: RestoreSummary }) {
  const { t } = useStoreState('t');
  const context = { ...useZonedNow(), workplaces: allWorkplaces };
  const [shown, setShown] = useState(SKIPPED_AT_A_TIME);
  if (skipped.length + spared.length === 0) return null;

  return (
    <Section title={t('restore.skipped')}>
      {spared.map(({ id, name }) => (
        <SkippedCard key={id} name={name} reason={t('restore.spared')} />
      ))}
      {skipped.slice(0, shown).map(({ entry, blockedBy }) => (
        <SkippedCard
          key={entry.id}
          name={nameEntry(t, entry, context)}
          reason={explainEntryRefusal(t, { kind: 'overlap', other: blockedBy }, context)}
        />
      ))}
      {skipped.length > shown && (
        <Button
          variant="plain"
          label={t('restore.showMore')}
          onPress={() => setShown(shown + SKIPPED_AT_A_TIME)}
        />
      )}
    </Section>
  );
}

function SkippedCard({ name, reason }: { name: string; reason: string }) {
  return (
    <Card accessible>
      <Text variant="label">{name}</Text>
      <Text variant="small" color="muted">
        {reason}
      </Text>
    </Card>
  );
}
