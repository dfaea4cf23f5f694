import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

type ExitConfirmation = { isDialogOpen: boolean; confirmExit: () => void; cancelExit: () => void };

type ExitOptions = { isEnabled: boolean; onAsk: () => void; onCancel?: () => void };

type ExitState =
  { status: 'idle' | 'confirmed' } | { status: 'asking'; repeatNavigation: () => void };

/** Intercepts every navigation that would remove the screen, until the user confirms it. */
export function useExitConfirmation({ isEnabled, onAsk, onCancel }: ExitOptions): ExitConfirmation {
  const [exit, setExit] = useState<ExitState>({ status: 'idle' });

  usePreventRemove(isEnabled && exit.status !== 'confirmed', ({ repeat }) => {
    setExit({ status: 'asking', repeatNavigation: repeat });
    onAsk();
  });

  return {
    isDialogOpen: exit.status === 'asking',
    confirmExit() {
      if (exit.status !== 'asking') return;
      setExit({ status: 'confirmed' });
      exit.repeatNavigation();
    },
    cancelExit() {
      setExit({ status: 'idle' });
      onCancel?.();
    },
  };
}
