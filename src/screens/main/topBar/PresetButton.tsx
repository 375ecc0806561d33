import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { colors, radius, space } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { selectCurrentPreset } from '../../../services/presets/selectCurrentPreset';
import { selectIsEdited } from '../../../services/presets/selectIsEdited';
import { useAppSelector } from '../../../services/store/hooks';
import { useAppNavigation } from '../../shared/useAppNavigation';

const NAME_ID = 'preset-name';

export function PresetButton({ style }: { style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = useAppSelector((state) => selectCurrentPreset(state).name);
  const isEdited = useAppSelector(selectIsEdited);
  return (
    <Touchable
      aria-label={t('main.presets')}
      aria-describedby={NAME_ID}
      accessibilityHint={isEdited ? `${name}, ${t('main.unsaved')}` : name}
      onPress={() => navigation.navigate('Presets')}
      style={[styles.button, style]}
    >
      <View id={NAME_ID} style={styles.words}>
        <Text variant="item" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        {isEdited && <View role="img" aria-label={t('main.unsaved')} style={styles.mark} />}
      </View>
      <Icon name="down" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.m,
    paddingRight: space.s,
    borderRadius: radius.control,
    backgroundColor: colors.panel,
  },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  mark: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.text },
});
