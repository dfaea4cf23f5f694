import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { getLearnedSignals } from '@/domain/lessons/lessonProgress';
import { createSendTargets } from '@/domain/send/createSendTargets';
import { useFeedback } from '@/hooks/useFeedback';
import { useRestartKey } from '@/hooks/useRestartKey';
import { useDependencies } from '@/infrastructure/dependencies';
import { useProgress } from '@/state/progressContext';

import { PosingView } from '../components/PosingView';
import { SendResultView } from '../components/SendResultView';
import { createSendStore } from '../sendStore';

function SendSession({ onRestart }: { onRestart: () => void }): ReactElement {
  const { clock, random } = useDependencies();
  const playFeedback = useFeedback();
  const rows = useProgress((state) => state.lessonProgress);
  const [store] = useState(() =>
    createSendStore(createSendTargets(getLearnedSignals(rows), random), clock, playFeedback),
  );
  const send = useStore(store);

  useEffect(() => send.cancelTimer, [send.cancelTimer]);

  if (send.targetIndex < send.targets.length) return <PosingView send={send} />;
  return <SendResultView attempts={send.attempts} onRestart={onRestart} />;
}

export function SendScreen(): ReactElement {
  const [sessionKey, restartSession] = useRestartKey();
  return <SendSession key={sessionKey} onRestart={restartSession} />;
}
