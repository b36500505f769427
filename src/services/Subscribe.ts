/** Registers `listener` and returns the function that removes it. */
export type Subscribe<Listener = () => void> = (listener: Listener) => () => void;
