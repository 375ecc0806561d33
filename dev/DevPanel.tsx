import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../src/components/Button';
import { Section } from '../src/components/Section';
import { SwitchRow } from '../src/components/SwitchRow';
import { colors, space } from '../src/components/theme';
import type { DevShell } from './createDevShell';
import type { Fault } from './withFaults';

const PANEL_WIDTH = 280;
/** In a narrower window the panel opens over the app. */
const DOCKING_WIDTH = 900;

const FAULTS: [Fault, string][] = [
  ['deniedMicrophone', 'Denied microphone'],
  ['failingDisk', 'Failing disk'],
  ['stalledEngine', 'Stalled engine'],
];

interface Props {
  shell: DevShell;
  isHosted: boolean;
  onHostedChange: (isOn: boolean) => void;
  onFaultChange: (fault: Fault, isOn: boolean) => void;
}

export function DevPanel({ shell, isHosted, onHostedChange, onFaultChange }: Props) {
  const isDocked = useWindowDimensions().width >= DOCKING_WIDTH;
  const [isOpen, setOpen] = useState(false);
  return (
    <View role="complementary" aria-label="Stand-ins" style={!isDocked && styles.floating}>
      <ScrollView
        style={[styles.panel, !isDocked && !isOpen && styles.hidden]}
        contentContainerStyle={styles.content}
      >
        {!isHosted && (
          <Section title="While it plays">
            <Button label="Incoming call" onPress={() => shell.halt('interrupted')} />
            <Button label="Unplug headphones" onPress={() => shell.halt('routeChanged')} />
          </Section>
        )}
        <Section title="Faults">
          {FAULTS.map(([fault, label]) => (
            <Toggle key={fault} label={label} onChange={(isOn) => onFaultChange(fault, isOn)} />
          ))}
        </Section>
        <Section title="Host">
          <SwitchRow label="Run as a plugin" isOn={isHosted} onChange={onHostedChange} />
          {isHosted && (
            <>
              <Toggle label="Host transport" onChange={shell.setHostPlaying} />
              <Button label="Automate to Fast" onPress={() => shell.automate({ speedMode: 'fast' })} />
              <Button label="Automate to Slow" onPress={() => shell.automate({ speedMode: 'slow' })} />
            </>
          )}
        </Section>
      </ScrollView>
      {!isDocked && <Button label="Stand-ins" aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} />}
    </View>
  );
}

function Toggle({ label, onChange }: { label: string; onChange: (isOn: boolean) => void }) {
  const [isOn, setOn] = useState(false);
  function change(next: boolean): void {
    setOn(next);
    onChange(next);
  }
  return <SwitchRow label={label} isOn={isOn} onChange={change} />;
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', right: 0, bottom: 88, maxHeight: '75%', alignItems: 'flex-end' },
  panel: { width: PANEL_WIDTH, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.ground },
  hidden: { display: 'none' },
  content: { gap: space.m, padding: space.m },
});
