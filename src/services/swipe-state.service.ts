import type { Swipe, SwipeOperation, SwipeQueueState } from './swipe.types';

const MAX_RECORD_COUNT = 300;
const MAX_UNDO_COUNT = 20;

const setUndone = (
  state: SwipeQueueState,
  swipeId: string,
  isUndone: boolean,
) =>
  state.records.map(record =>
    record.id === swipeId ? { ...record, isUndone } : record,
  );

export const addSwipe = (
  state: SwipeQueueState,
  swipe: Swipe,
): SwipeQueueState => {
  const { id, direction, card } = swipe;
  const record = { id, direction, listingId: card.listingId, isUndone: false };
  return {
    ...state,
    operations: [...state.operations, { type: 'swipe', swipe }],
    records: [...state.records, record].slice(-MAX_RECORD_COUNT),
    undoStack: [...state.undoStack, swipe].slice(-MAX_UNDO_COUNT),
  };
};

/** An unsent swipe stays queued before its undo, because it counts as a view. */
export const addUndo = (
  state: SwipeQueueState,
  swipeId: string,
): SwipeQueueState => {
  const swipe = state.undoStack.find(({ id }) => id === swipeId);
  if (!swipe) {
    return state;
  }
  return {
    ...state,
    operations: [...state.operations, { type: 'undo', swipe }],
    records: setUndone(state, swipeId, true),
    undoStack: state.undoStack.filter(({ id }) => id !== swipeId),
  };
};

export const completeOperation = (
  state: SwipeQueueState,
  operation: SwipeOperation,
): SwipeQueueState => ({
  ...state,
  operations: state.operations.filter(queued => queued !== operation),
  failureCount: 0,
});

/** Drops an operation that the server refused and reverts its local effect. */
export const revertOperation = (
  state: SwipeQueueState,
  { type, swipe }: SwipeOperation,
): SwipeQueueState => ({
  ...state,
  operations: state.operations.filter(queued => queued.swipe.id !== swipe.id),
  records:
    type === 'undo'
      ? setUndone(state, swipe.id, false)
      : state.records.filter(({ id }) => id !== swipe.id),
  undoStack: state.undoStack.filter(({ id }) => id !== swipe.id),
  failureCount: 0,
});

/** Whether `operation` is a save that has not been undone since. */
export const isActiveSave = (
  state: SwipeQueueState,
  { swipe }: SwipeOperation,
): boolean =>
  swipe.direction === 'right' &&
  !state.operations.some(
    queued => queued.type === 'undo' && queued.swipe.id === swipe.id,
  );

export const deferSave = (
  state: SwipeQueueState,
  operation: SwipeOperation,
): SwipeQueueState => ({
  ...completeOperation(state, operation),
  deferredSaves: [...state.deferredSaves, operation.swipe],
  undoStack: state.undoStack.filter(({ id }) => id !== operation.swipe.id),
});

export const requeueDeferredSaves = (
  state: SwipeQueueState,
): SwipeQueueState => ({
  ...state,
  operations: [
    ...state.operations,
    ...state.deferredSaves.map(
      (swipe): SwipeOperation => ({ type: 'swipe', swipe }),
    ),
  ],
  deferredSaves: [],
});
