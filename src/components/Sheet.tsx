import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { colors, radius, space } from './theme';

const SHEET_WIDTH = 480;

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog that is open while it is mounted: under the thumb on a phone, centred elsewhere. */
export function Sheet({ title, onClose, children }: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width <= SHEET_WIDTH;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={[styles.stage, isNarrow && styles.low]}>
          <View style={styles.scrim} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
          <View style={[styles.sheet, { marginTop: top + space.s, marginBottom: bottom + space.s }]}>
            <View style={styles.bar}>
              <Text role="heading" aria-level={2} variant="title" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.s },
  low: { justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SHEET_WIDTH,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.sheet,
    backgroundColor: colors.panel,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.s,
    paddingLeft: space.l,
    paddingRight: space.xs,
  },
  title: { flex: 1 },
  content: { gap: space.m, padding: space.l, paddingTop: space.xs },
});
