import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { showToast } from '@/components/common/Toast';
import { useDependencies } from '@/infrastructure/dependencies';
import { ProgressStoreContext } from '@/state/progressContext';
import { createProgressStore, isReadFailure } from '@/state/progressStore';
import { shellStrings } from '@/strings/shell';

import { useAppFonts } from '../hooks/useAppFonts';
import { ReadFailureScreen } from '../screens/ReadFailureScreen';

/** Keeps the splash screen until fonts and storage are loaded, then provides the progress store. */
export function StartupGate({ children }: { children: ReactNode }): ReactElement | null {
  const dependencies = useDependencies();
  const [store] = useState(() =>
    createProgressStore(dependencies, () => showToast(shellStrings.saveFailed, 'warning')),
  );
  const { loadRecords, continueWithoutSaving } = store.getState();
  const storageStatus = useStore(store, (state) => state.storageStatus);
  const isReady = useAppFonts() && storageStatus !== 'loading';

  useEffect(() => {
    void loadRecords();
  }, [loadRecords]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  async function retryLoading(): Promise<void> {
    await loadRecords();
    const status = store.getState().storageStatus;
    if (isReadFailure(status)) showToast(shellStrings.readFailures[status].title, 'warning');
  }

  if (!isReady) return null;
  if (isReadFailure(storageStatus)) {
    return (
      <ReadFailureScreen
        failure={storageStatus}
        onRetry={retryLoading}
        onContinue={continueWithoutSaving}
      />
    );
  }
  return <ProgressStoreContext value={store}>{children}</ProgressStoreContext>;
}
