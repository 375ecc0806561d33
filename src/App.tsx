import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { colors } from './components/theme';
import { AudioSourceScreen } from './screens/audioSource/AudioSourceScreen';
import { MainScreen } from './screens/main/MainScreen';
import { MidiScreen } from './screens/midi/MidiScreen';
import { PresetsScreen } from './screens/presets/PresetsScreen';
import type { Routes } from './screens/routes';
import { SettingsScreen } from './screens/settings/SettingsScreen';
import { AppBanners } from './screens/shared/AppBanners';
import { createLazyScreen } from './screens/shared/createLazyScreen';
import { StageScreen } from './screens/stage/StageScreen';
import { ServicesContext, type Services } from './services/Services';
import { createStore } from './services/store/createStore';
import { useAppSelector } from './services/store/hooks';
import { startServices } from './services/store/startServices';

// Loaded on first use, so that start-up does not parse the manual, the Markdown library or the licence texts.
const DocumentationScreen = createLazyScreen(
  async () => (await import('./screens/documentation/DocumentationScreen')).DocumentationScreen,
);
const ChapterScreen = createLazyScreen(
  async () => (await import('./screens/documentation/ChapterScreen')).ChapterScreen,
);
const LicencesScreen = createLazyScreen(
  async () => (await import('./screens/settings/LicencesScreen')).LicencesScreen,
);

const Stack = createStackNavigator<Routes>();
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.ground } };

export function App({ services }: { services: Services }) {
  const store = useMemo(() => createStore(services), [services]);
  useEffect(() => startServices(store, services), [store, services]);
  return (
    <GestureHandlerRootView style={styles.fill}>
      <StatusBar barStyle="light-content" />
      <ServicesContext value={services}>
        <Provider store={store}>
          <SafeAreaProvider>
            <SafeAreaView role="main" style={styles.fill}>
              <AppBanners />
              <Screens />
            </SafeAreaView>
          </SafeAreaProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

function Screens() {
  // An edit made before the stored sound is back would be overwritten by it.
  const isRestored = useAppSelector((state) => state.settings.isRestored);
  if (!isRestored) return null;
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.fill }}>
        <Stack.Screen name="Main" component={MainScreen} />
        <Stack.Screen name="Presets" component={PresetsScreen} />
        <Stack.Screen name="AudioSource" component={AudioSourceScreen} />
        <Stack.Screen name="Documentation" component={DocumentationScreen} />
        <Stack.Screen name="Chapter" component={ChapterScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Screen name="Midi" component={MidiScreen} />
        <Stack.Screen name="Stage" component={StageScreen} options={{ gestureEnabled: false }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: colors.ground } });
