import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PanelText } from '../../../components/PanelText';
import { bandColors, colors, fonts, radius, space } from '../../../components/theme';
import type { Band } from '../../../services/patch/parameters';
import { useAppSelector } from '../../../services/store/hooks';

export const useIsSoloed = (band: Band) => useAppSelector((state) => state.patch.soloBands.includes(band));

/** Lit in the band's colour while the band is soloed. */
export function SoloBadge({ band }: { band: Band }) {
  const { t } = useTranslation();
  const isLit = useIsSoloed(band);
  return (
    <View style={[styles.badge, isLit && { backgroundColor: bandColors[band] }]}>
      <PanelText variant="label" tone={isLit ? 'ground' : 'text'} style={styles.word}>
        {t('main.solo')}
      </PanelText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingVertical: 6,
    paddingHorizontal: space.s,
    borderRadius: radius.inner,
    backgroundColor: colors.line,
  },
  word: { fontFamily: fonts.semiBold },
});
