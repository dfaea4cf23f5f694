import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { showToast } from '@/components/common/Toast';
import { useDependencies } from '@/infrastructure/dependencies';
import { ProgressStoreContext } from '@/state/progressContext';
import { createProgressStore } from '@/state/progressStore';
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

  if (!isReady) return null;
  if (storageStatus === 'readError' || storageStatus === 'newerVersion') {
    return (
      <ReadFailureScreen
        failure={storageStatus}
        onRetry={loadRecords}
        onContinue={continueWithoutSaving}
      />
    );
  }
  return <ProgressStoreContext value={store}>{children}</ProgressStoreContext>;
}
