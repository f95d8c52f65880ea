import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';

import { useApp, useTranslate } from '@/state/hooks';
import { goTo } from '@/state/store/pendingScreen';

import { Screen } from './Screen';
import { Button, EmptyState } from './ui';

/** Catches a render error, and offers to build the screens anew from Home. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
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
  const app = useApp();
  const t = useTranslate();

  function goHome() {
    goTo(app, { screen: 'Home' });
    onRecover();
  }

  return (
    <Screen footer={<Button label={t('trouble.backHome')} onPress={goHome} />}>
      <EmptyState
        glyph={CircleAlert}
        title={t('trouble.crashTitle')}
        text={t('trouble.crashText')}
      />
    </Screen>
  );
}
