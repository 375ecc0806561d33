import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LiveScope } from '../shared/LiveScope';
import { BandPanels } from './bands/BandPanels';
import { BandTabs } from './bands/BandTabs';
import { BottomBar } from './BottomBar';
import { ControlArea } from './ControlArea';
import { Crossovers } from './Crossovers';
import { GlobalStrip } from './GlobalStrip';
import { mainLayout, MainLayoutContext } from './MainLayout';
import { MoreSheet } from './more/MoreSheet';
import { ToneSection } from './ToneSection';
import { TopBar } from './topBar/TopBar';
import { useUndoKeys } from './useUndoKeys';

const enlarged = (zoom: number): ViewStyle => ({
  width: `${100 / zoom}%`,
  height: `${100 / zoom}%`,
  transform: [{ scale: zoom }],
  transformOrigin: 'top left',
});

export function MainScreen() {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  const layout = useMemo(() => mainLayout(width, height), [width, height]);
  const { bands, isSideways, isRoomy, zoom, margin, gap } = layout;
  const gutters = { gap, paddingHorizontal: margin };
  // Held here, because rotating a phone moves the More button from one bar to the other.
  const [isMoreOpen, setMoreOpen] = useState(false);
  const openMore = () => setMoreOpen(true);
  useUndoKeys();

  return (
    <MainLayoutContext value={layout}>
      <LiveScope>
        <ControlArea zoom={zoom}>
          <View style={zoom === 1 ? styles.fill : enlarged(zoom)}>
            <TopBar onOpenMore={openMore} />
            {bands === 'row' && <GlobalStrip style={{ marginHorizontal: margin, marginBottom: gap }} />}
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.panels, gutters]}>
              <View style={[styles.levels, isSideways && styles.pair, { gap }]}>
                {bands !== 'row' && <GlobalStrip style={isSideways && styles.half} />}
                <Crossovers />
              </View>
              {bands === 'tabs' ? <BandTabs /> : <BandPanels />}
              <View style={[isRoomy && styles.pair, { gap }, bands === 'row' && { marginBottom: gap }]}>
                <ToneSection
                  choiceId="amp.type"
                  knobIds={['amp.driveDb', 'amp.lowDb', 'amp.midDb', 'amp.highDb']}
                />
                <ToneSection choiceId="room.size" knobIds={['room.mixPct']} />
              </View>
            </ScrollView>
            {bands !== 'row' && <BottomBar onOpenMore={openMore} />}
          </View>
          {isMoreOpen && <MoreSheet onClose={() => setMoreOpen(false)} />}
        </ControlArea>
      </LiveScope>
    </MainLayoutContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panels: { flexGrow: 1 },
  levels: { flexGrow: 1 },
  pair: { flexDirection: 'row' },
  half: { width: '44%', minWidth: 280 },
});
