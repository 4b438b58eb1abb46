import { shallowEqual } from 'react-redux';

/** Holds a state that React reads with `useSyncExternalStore(subscribe, getState)`. */
export abstract class ObservableState<State> {
  private readonly listeners = new Set<() => void>();

  protected constructor(
    protected state: State,
    private readonly isEqual: (first: State, second: State) => boolean = shallowEqual,
  ) {}

  getState = (): State => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  protected setState(state: State): void {
    if (this.isEqual(state, this.state)) return;
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }

  protected updateState(changes: Partial<State>): void {
    this.setState({ ...this.state, ...changes });
  }
}
