import { useRef, type KeyboardEvent, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  note?: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

interface Props<Value> extends ChoiceProps<Value> {
  optionStyle: (isChosen: boolean) => StyleProp<ViewStyle>;
  renderOption: (option: Option<Value>, isChosen: boolean) => ReactNode;
}

const STEP_OF_KEY: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** How a set of radios behaves, without its look: one tab stop, and arrow keys that move the choice. */
export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
  onLongPress,
  style,
  optionStyle,
  renderOption,
}: Props<Value>) {
  const radios = useRef<(View | null)[]>([]);
  const tabStop = Math.max(
    0,
    options.findIndex((option) => option.value === value),
  );

  function step(event: KeyboardEvent, from: number): void {
    const offset = STEP_OF_KEY[event.key];
    if (offset === undefined) return;
    event.preventDefault();
    const to = (from + offset + options.length) % options.length;
    radios.current[to]?.focus();
    if (options[to]) onChange(options[to].value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map((option, index) => (
        <Touchable
          key={String(option.value)}
          ref={(radio) => void (radios.current[index] = radio)}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          tabIndex={index === tabStop ? 0 : -1}
          onPress={() => onChange(option.value)}
          onLongPress={onLongPress}
          onKeyDown={(event) => step(event, index)}
          style={optionStyle(option.value === value)}
        >
          {renderOption(option, option.value === value)}
        </Touchable>
      ))}
    </View>
  );
}
