import { StyleSheet, View } from 'react-native';
import { space } from '../../components/theme';
import { SpeedSwitch } from '../shared/SpeedSwitch';
import { useOpenEntry } from './ControlArea';
import { useMainLayout } from './MainLayout';
import { MoreButton } from './more/MoreButton';

/** The speed switch, pinned under the thumb. */
export function BottomBar({ onOpenMore }: { onOpenMore: () => void }) {
  const { margin, switchFontSize, isNarrow, isSideways } = useMainLayout();
  return (
    <View style={[styles.bar, { padding: margin, paddingTop: space.s }]}>
      <SpeedSwitch
        fontSize={switchFontSize}
        style={[styles.speed, isSideways && styles.low]}
        onLongPress={useOpenEntry('speedMode')}
      />
      {isNarrow && <MoreButton onPress={onOpenMore} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.xs },
  speed: { flex: 1, minHeight: 66 },
  low: { minHeight: 50 },
});
