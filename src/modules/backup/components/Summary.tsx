import { Card, SplitRow, Text } from '@/components/ui';
import type { Copies } from '@/domain/backup/changes';
import type { RestoreSummary } from '@/domain/backup/restore';
import type { Entry } from '@/domain/records';
import type { Instant } from '@/domain/time/instant';
import { useStoreState } from '@/state/hooks';

import {
  changedRow,
  deletedRow,
  joinedRow,
  keptRow,
  plainRow,
  skippedRow,
  type AnyRecord,
  type RowWording,
  type WordingContext,
} from '../wording';
import { CorrectionRow } from './CorrectionRow';
import { PagedSection } from './PagedSection';
import { SummaryRow } from './SummaryRow';

const LISTS = ['entries', 'workplaces', 'templates'] as const;

interface Props {
  summary: RestoreSummary;
}

export function NewRecords({ summary }: Props) {
  const { t } = useStoreState('t');
  return (
    <Card>
      {LISTS.filter((list) => list === 'entries' || summary[list].added > 0).map((list) => (
        <SplitRow
          key={list}
          accessible
          aria-label={`${t(`restore.${list}Added`)}: ${summary[list].added}`}
        >
          <Text fill>{t(`restore.${list}Added`)}</Text>
          <Text variant="strong" tabular>
            {summary[list].added}
          </Text>
        </SplitRow>
      ))}
    </Card>
  );
}

export function ChangedRecords({ summary }: Props) {
  const context = useWordingContext(summary);
  const { t } = context;
  const { entries, workplaces, templates } = summary;

  return (
    <>
      <PagedSection<Copies<AnyRecord>>
        title={t('restore.changed')}
        // Changes to times and rates come first, so that pages of changed notes cannot hide them.
        items={[
          ...entries.changed.filter(differInTimes),
          ...workplaces.changed,
          ...entries.changed.filter((copies) => !differInTimes(copies)),
          ...templates.changed,
        ]}
        renderRow={(copies, key) => <SummaryRow key={key} {...changedRow(copies, context)} />}
      />
      <PagedSection
        title={t('restore.deleted')}
        items={[...workplaces.deleted, ...entries.deleted, ...templates.deleted]}
        renderRow={(record, key) => <SummaryRow key={key} {...deletedRow(record, context)} />}
      />
    </>
  );
}

export function KeptRecords({ summary }: Props) {
  const context = useWordingContext(summary);
  const { t } = context;
  const { entries, workplaces, templates } = summary;

  return (
    <>
      <PagedSection<Copies<AnyRecord>>
        title={t('restore.kept')}
        items={[...workplaces.kept, ...entries.kept, ...templates.kept]}
        renderRow={(copies, key) => <SummaryRow key={key} {...keptRow(copies, context)} />}
      />
      <PagedSection
        title={t('workplaces.title')}
        items={[
          ...summary.joined.map((copies) => joinedRow(copies, context)),
          ...summary.notDeleted.map(({ name, color }) => ({
            color,
            title: name,
            lines: [{ text: t('restore.notDeleted') }],
          })),
        ]}
        renderRow={(row, key) => <SummaryRow key={key} {...row} />}
      />
    </>
  );
}

/** The entries that the user should correct. Once the restore is done, each opens in the editor. */
export function Corrections({ summary, restoredAt }: Props & { restoredAt?: Instant }) {
  const context = useWordingContext(summary);
  const { t } = context;
  const isDone = restoredAt !== undefined;

  function row(entry: Entry, wording: RowWording) {
    if (!isDone) return <SummaryRow key={entry.id} {...wording} />;
    return (
      <CorrectionRow
        key={entry.id}
        entry={entry}
        wording={wording}
        restoredAt={restoredAt}
        context={context}
      />
    );
  }

  return (
    <>
      <PagedSection
        title={t('restore.ended')}
        hint={t(isDone ? 'restore.endedHintAfter' : 'restore.endedHintBefore')}
        items={summary.ended}
        renderRow={(entry) => row(entry, plainRow(entry, context))}
      />
      <PagedSection
        title={t('restore.skipped')}
        hint={t(isDone ? 'restore.skippedHintAfter' : 'restore.skippedHintBefore')}
        items={summary.skipped}
        renderRow={(skipped) => row(skipped.entry, skippedRow(skipped, context))}
      />
    </>
  );
}

function useWordingContext({ allWorkplaces }: RestoreSummary): WordingContext {
  return { ...useStoreState('t', 'now', 'zone'), workplaces: allWorkplaces };
}

function differInTimes({ winner, loser }: Copies<Entry>): boolean {
  return winner.start !== loser.start || winner.end !== loser.end;
}
