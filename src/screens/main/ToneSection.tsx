import { StyleSheet, View } from 'react-native';
import { Panel } from '../../components/Panel';
import { PanelText } from '../../components/PanelText';
import { renderHints } from '../../components/renderHints';
import { Segmented } from '../../components/Segmented';
import { space } from '../../components/theme';
import type { ChoiceId, ParameterId } from '../../services/patch/parameters';
import { useChoice } from '../shared/useChoice';
import { useParameterText } from '../shared/useParameterText';
import { useOpenEntry } from './ControlArea';
import { useMainLayout } from './MainLayout';
import { ParameterKnob } from './ParameterKnob';

const NARROWEST_CELL = 53;
const WIDEST_SEGMENT = 120;

/** The Amp or the Room: a title, one choice and its knobs, which go below where they do not fit beside. */
export function ToneSection({ choiceId, knobIds }: { choiceId: ChoiceId; knobIds: readonly ParameterId[] }) {
  const { bands, isRoomy, isNarrow, knobSize } = useMainLayout();
  const choice = useChoice(choiceId);
  const isWide = bands === 'row';
  const widthOf = (cells: readonly unknown[], widestCell: number) => ({
    minWidth: cells.length * NARROWEST_CELL,
    maxWidth: isNarrow ? undefined : cells.length * widestCell,
    flexGrow: cells.length,
  });
  return (
    <Panel
      style={[styles.section, renderHints.cachedLayer, isRoomy && (isWide ? styles.wide : styles.shared)]}
    >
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
          style={widthOf(choice.options, WIDEST_SEGMENT)}
        />
      </View>
      <View style={[styles.knobs, widthOf(knobIds, knobSize + 2 * space.l)]}>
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
    rowGap: space.s,
    paddingVertical: 6,
    paddingHorizontal: 2,
  },
  shared: { flexGrow: 1 },
  wide: { flex: 1, paddingVertical: 10, paddingHorizontal: space.s },
  choice: { flexGrow: 3, gap: 2, paddingHorizontal: space.s },
  wideChoice: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xl,
    paddingLeft: space.m,
  },
  segmentLabel: { fontSize: 13 },
  knobs: { flexDirection: 'row' },
});
