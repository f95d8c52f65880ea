import { useStoreState } from '@/state/hooks';
import type { QueryStatus } from '@/state/queries';

import { Button, Notice } from './ui';

export function QueryError({ query }: { query: QueryStatus }) {
  const { t } = useStoreState('t');
  if (!query.isError) return null;
  return (
    <Notice variant="danger" text={t('common.notRead')}>
      <Button
        variant="plainDanger"
        size="small"
        label={t('common.tryAgain')}
        onPress={query.refetch}
      />
    </Notice>
  );
}
