import type { DeskInput } from './desk-input';

/** Keys, the wheel and the mouse belong to browsers. */
export function useDeskInput(_input: DeskInput): void {}
