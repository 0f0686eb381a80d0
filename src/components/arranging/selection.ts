/** Of a dialog that changes all the chosen memories at once. */
export interface SelectionProps {
  memoryIds: string[];
  busy: boolean;
  error: unknown;
  /** `outcome` is what to say once it has been done. */
  onRun: (send: () => Promise<void>, outcome: string) => void;
  onClose: () => void;
}
