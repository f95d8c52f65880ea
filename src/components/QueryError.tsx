import { useStoreState } from '@/state/hooks';

import type { Query } from './hooks/useQuery';
import { Button, Notice } from './ui';

export function QueryError({ query }: { query: Omit<Query<unknown>, 'data'> }) {
  const { t } = useStoreState('t');
  if (!query.hasFailed) return null;
  return (
    <Notice variant="danger" text={t('common.notRead')}>
      <Button
        variant="plainDanger"
        size="small"
        label={t('common.tryAgain')}
        onPress={query.retry}
      />
    </Notice>
  );
}
