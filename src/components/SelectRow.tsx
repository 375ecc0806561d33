import { useState } from 'react';
import { ChoiceList } from './ChoiceList';
import { LinkRow } from './LinkRow';
import type { ChoiceProps } from './RadioGroup';
import { Sheet } from './Sheet';

/** A row that shows one choice of many, and opens the rest in a sheet. */
export function SelectRow<Value>(choice: ChoiceProps<Value>) {
  const [isOpen, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  return (
    <>
      <LinkRow label={choice.label} note={chosen?.label} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={choice.label} onClose={() => setOpen(false)}>
          <ChoiceList {...choice} />
        </Sheet>
      )}
    </>
  );
}
