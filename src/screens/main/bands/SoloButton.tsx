import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import type { Band } from '../../../services/patch/parameters';
import { soloToggled } from '../../../services/patch/patchSlice';
import { useAppDispatch } from '../../../services/store/hooks';
import { SoloBadge, useIsSoloed } from './SoloBadge';

export function SoloButton({ band, style }: { band: Band; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Touchable
      role="switch"
      aria-label={t('parameters.ofBand', { band, name: t('main.solo') })}
      aria-checked={useIsSoloed(band)}
      onPress={() => dispatch(soloToggled(band))}
      style={[styles.button, style]}
    >
      <SoloBadge band={band} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
