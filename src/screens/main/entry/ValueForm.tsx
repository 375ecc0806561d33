import round from 'lodash-es/round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { space } from '../../../components/theme';
import type { ParameterId } from '../../../services/patch/parameters';
import type { RangeRow } from '../../../services/patch/parameterTable';
import { parseValue, type ValueProblem } from '../../../services/patch/parseValue';
import { parameterEdited } from '../../../services/patch/patchSlice';
import { useAppDispatch } from '../../../services/store/hooks';
import { useParameterText } from '../../shared/useParameterText';
import { useSetting } from '../useSetting';

// Both have a minus key, which the decimal pads lack.
const KEYBOARD = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

interface Props {
  id: ParameterId;
  row: RangeRow;
  onDone: () => void;
}

export function ValueForm({ id, row, onDone }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { textOf, typeset } = useParameterText();
  const { value, limits } = useSetting(id);
  const [text, setText] = useState(() => typeset(value === -Infinity ? '-inf' : String(round(value, 3))));
  const [problem, setProblem] = useState<ValueProblem>();
  const allowed = { ...row, ...limits };
  const range = { min: textOf(id, allowed.min), max: textOf(id, allowed.max) };
  const canMute = row.taper === 'fader';

  function apply(edited: number): void {
    dispatch(parameterEdited({ id, value: edited }));
    onDone();
  }

  function submit(): void {
    const parsed = parseValue(allowed, text);
    if ('value' in parsed) apply(parsed.value);
    else setProblem(parsed.problem);
  }

  function type(typed: string): void {
    setText(typed);
    setProblem(undefined);
  }

  return (
    <>
      <TextField
        label={t('main.entry.value')}
        value={text}
        error={
          problem && t(`main.entry.${problem}`, { unit: row.unit, example: textOf(id, row.defaultValue) })
        }
        accessory={
          <Text variant="item" tone="quiet" style={styles.unit}>
            {row.unit}
          </Text>
        }
        keyboardType={KEYBOARD}
        enterKeyHint="done"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
        maxLength={40}
        onChangeText={type}
        onSubmitEditing={submit}
      />
      <Text variant="note" tone="quiet" style={styles.range}>
        {t(canMute ? 'main.entry.rangeOrSilence' : 'main.entry.range', range)}
      </Text>
      <ButtonRow>
        <Button label={t('main.entry.reset')} onPress={() => apply(row.defaultValue)} />
        {canMute && <Button label={t('main.entry.mute')} onPress={() => apply(-Infinity)} />}
        <Button kind="primary" label={t('main.entry.apply')} onPress={submit} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ unit: { paddingRight: space.m }, range: { marginTop: -space.s } });
