export interface Slider {
  label: string;
  /** What is said for the current stop. */
  text: string;
  index: number;
  count: number;
  /** May be given an index out of range. */
  moveTo(index: number): void;
  leave(): void;
}
