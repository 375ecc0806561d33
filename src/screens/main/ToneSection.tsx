import { StyleSheet, View } from 'react-native';
import { Panel } from '../../components/Panel';
import { PanelText } from '../../components/PanelText';
import { Segmented } from '../../components/Segmented';
import { space } from '../../components/theme';
import type { ChoiceId, ParameterId } from '../../services/patch/parameters';
import { useChoice } from '../shared/useChoice';
import { useParameterText } from '../shared/useParameterText';
import { useOpenEntry } from './ControlArea';
import { useMainLayout } from './MainLayout';
import { ParameterKnob } from './ParameterKnob';

const SEGMENT_WIDTH = { min: 52, max: 120 };
const KNOB_WIDTH = { min: 56, max: 88 };

/** The Amp or the Room: a title, one choice and its knobs, which go below where they do not fit beside. */
export function ToneSection({ choiceId, knobIds }: { choiceId: ChoiceId; knobIds: readonly ParameterId[] }) {
  const { bands, isRoomy, knobSize } = useMainLayout();
  const choice = useChoice(choiceId);
  const isWide = bands === 'row';
  const times = (count: number, { min, max }: typeof KNOB_WIDTH) => ({
    minWidth: count * min,
    maxWidth: count * max,
  });
  return (
    <Panel style={[styles.section, isRoomy && (isWide ? styles.wide : styles.shared)]}>
      <View style={[styles.choice, isWide && styles.wideChoice]}>
        <PanelText
          role="heading"
          aria-level={2}
          variant={isWide ? 'heading' : 'label'}
          tone={isWide ? 'text' : 'quiet'}
        >
          {useParameterText().labelOf(choiceId)}
        </PanelText>
        <Segmented
          {...choice}
          onLongPress={useOpenEntry(choiceId)}
          labelStyle={styles.segmentLabel}
          style={[isWide && styles.grow, times(choice.options.length, SEGMENT_WIDTH)]}
        />
      </View>
      <View style={[styles.knobs, times(knobIds.length, KNOB_WIDTH), { flexGrow: knobIds.length / 4 }]}>
        {knobIds.map((id) => (
          <ParameterKnob key={id} id={id} size={knobSize} />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  section: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: space.s,
    paddingVertical: 6,
    paddingHorizontal: space.xs,
  },
  shared: { flexGrow: 1 },
  wide: { flex: 1, paddingVertical: 10, paddingHorizontal: space.s },
  choice: { flexGrow: 1, gap: 2, paddingHorizontal: space.s },
  wideChoice: { flexDirection: 'row', alignItems: 'center', gap: space.xl, paddingLeft: space.m },
  grow: { flex: 1 },
  segmentLabel: { fontSize: 13 },
  knobs: { flexDirection: 'row', flexBasis: 0 },
});
