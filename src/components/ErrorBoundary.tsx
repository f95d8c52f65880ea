import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';

import { useRuntime, useStoreState } from '@/state/hooks';
import { requestScreen } from '@/state/store/pendingScreen';

import { Screen } from './Screen';
import { Button, EmptyState } from './ui';

/** Catches a render error, and offers to build the screens anew from Home. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRecover={() => this.setState({ hasCrashed: false })} />;
  }
}

function CrashScreen({ onRecover }: { onRecover: () => void }) {
  const runtime = useRuntime();
  const { t } = useStoreState('t');

  function goHome() {
    requestScreen(runtime, { screen: 'Home' });
    onRecover();
  }

  return (
    <Screen footer={<Button label={t('errors.backHome')} onPress={goHome} />}>
      <EmptyState icon={CircleAlert} title={t('errors.crashTitle')} text={t('errors.crashText')} />
    </Screen>
  );
}
