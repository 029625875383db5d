/** Hears keys pressed outside any field. Phones report none: there, Tab reaches the buttons. */
export function useLooseKeys(_onKey: (key: string) => boolean): void {}
