import { getSignal } from '@/domain/signals/signals';
import { createSendStore } from '@/features/send/sendStore';

import { createFakeClock } from '../../fakes/fakeClock';

function createStore() {
  return createSendStore([...'ABC'].map(getSignal), createFakeClock(), jest.fn());
}

test.each(['checkPose', 'showSolution'])('%s called twice records one attempt', (actionName) => {
  const store = createStore();

  store.getState()[actionName]();
  store.getState()[actionName]();

  expect(store.getState().attempts).toHaveLength(1);
});

test('advanceTarget called twice skips no target', () => {
  const store = createStore();
  store.getState().showSolution();

  store.getState().advanceTarget();
  store.getState().advanceTarget();

  expect(store.getState().targetIndex).toBe(1);
});
