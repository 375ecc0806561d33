import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { RowLabel, rowStyle } from '../../components/RowLabel';
import type { MidiTarget } from '../../services/midi/midiSettings';
import {
  learningStarted,
  learningStopped,
  mappingRemoved,
  selectMidiRefusal,
} from '../../services/midi/midiSlice';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';

interface Props {
  target: MidiTarget;
  /** Names the target where several rows stand together. */
  name?: string;
}

/** Shows which controller moves a target, and learns or removes it. */
export function MidiLearnRow({ target, name }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const mapping = useAppSelector((state) =>
    state.midi.settings.mappings.find((entry) => entry.target === target),
  );
  const isLearning = useAppSelector((state) => state.midi.learning === target);
  const refusal = useAppSelector(selectMidiRefusal);
  // Left armed out of sight, learning would swallow the player's next pedal press.
  useEffect(() => () => void dispatch(learningStopped(target)), [dispatch, target]);

  function describe(): string {
    if (isLearning) return t('midi.moveController');
    if (mapping) return t('midi.controller', { number: mapping.controller });
    return t(refusal && !name ? `midi.${refusal}` : 'midi.unassigned');
  }

  const label = name ?? t('midi.title');
  const action = t(isLearning ? 'common.cancel' : 'midi.learn');
  return (
    <View style={rowStyle} aria-live="polite">
      <RowLabel label={label} note={describe()} />
      {mapping && !isLearning && (
        <IconButton
          icon="trash"
          label={t('midi.remove', { name: label })}
          onPress={() => dispatch(mappingRemoved(mapping.controller))}
        />
      )}
      <Button
        kind={isLearning ? 'primary' : 'secondary'}
        label={action}
        aria-label={`${action}: ${label}`}
        onPress={() => dispatch(isLearning ? learningStopped(target) : learningStarted(target))}
      />
    </View>
  );
}
