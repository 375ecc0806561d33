import type { Row } from '../../services/patch/parameterTable';

/** What a knob or a handle stands for, and what it reports. */
export interface SliderControl {
  /** Says which control this is, to a screen reader. */
  name: string;
  row: Row;
  value: number;
  valueText: string;
  /** Where the control stops short of its row's range. */
  limits?: { min: number; max: number };
  onChange: (value: number) => void;
  /** Replaces `onChange` during a drag, when it is called in every frame. */
  onDrag: (value: number) => void;
  onGestureBegin: () => void;
  onGestureEnd: () => void;
  /** The user wants to type the value. */
  onOpenEntry: () => void;
}
