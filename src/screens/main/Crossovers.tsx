import { StyleSheet } from 'react-native';
import { CrossoverDisplay } from '../../components/crossover/CrossoverDisplay';
import { useLive } from '../shared/LiveScope';
import { useSliderControl } from './useSliderControl';

export function Crossovers() {
  const splits = [
    useSliderControl('crossover1Hz'),
    useSliderControl('crossover2Hz'),
    useSliderControl('crossover3Hz'),
  ];
  return <CrossoverDisplay splits={splits} meters={useLive().bands} style={styles.display} />;
}

const styles = StyleSheet.create({ display: { flexGrow: 1 } });
