export interface DeskInput {
  /** False while a sheet has the keyboard. */
  enabled: boolean;
  /** Shows the controls. */
  wake: () => void;
}
