/** The arguments of React's useSyncExternalStore. */
export interface ReadonlyStore<State> {
  getState: () => State;
  subscribe: (listener: () => void) => () => void;
}

interface Store<State> extends ReadonlyStore<State> {
  setState: (state: State) => void;
}

export const createStore = <State>(initialState: State): Store<State> => {
  const listeners = new Set<() => void>();
  let state = initialState;

  return {
    getState: () => state,
    setState: nextState => {
      state = nextState;
      listeners.forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
