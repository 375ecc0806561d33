import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { RowLabel, rowStyle } from '../../components/RowLabel';
import { Text } from '../../components/Text';
import { colors, radius, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import type { PresetSummary } from '../../services/presets/preset';
import { selectCurrentPreset } from '../../services/presets/selectCurrentPreset';
import { useServices } from '../../services/Services';
import { useAppSelector } from '../../services/store/hooks';
import { usePresetNote } from './usePresetNote';
import type { GetFocusProps } from './useRowFocus';

export interface PresetRowActions {
  onLoad: (preset: PresetSummary) => void;
  onShowActions: (preset: PresetSummary) => void;
}

interface Props extends PresetRowActions {
  preset: PresetSummary;
  isFirst: boolean;
  isLast: boolean;
  index: number;
  isTabStop: boolean;
  getFocusProps: GetFocusProps;
}

export const PresetRow = memo(function PresetRow(props: Props) {
  const { preset, isFirst, isLast, index, isTabStop, getFocusProps, onLoad, onShowActions } = props;
  const { t } = useTranslation();
  const { name } = preset;
  const tabIndex = isTabStop ? 0 : -1;
  const note = usePresetNote(preset);
  const isCurrent = useAppSelector((state) => selectCurrentPreset(state).id === preset.id);
  // In a plugin, program changes are the host's business.
  const program = useServices().standalone && preset.program;
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last, isCurrent && styles.current]}>
      <Touchable
        aria-label={t('presets.loadNamed', { name })}
        aria-current={isCurrent}
        onPress={() => onLoad(preset)}
        style={[rowStyle, styles.load]}
        tabIndex={tabIndex}
        {...getFocusProps(index, 'load')}
      >
        <View style={[styles.key, isCurrent && styles.litKey]}>
          {program === null ? (
            <Icon
              name={isCurrent ? 'check' : 'wave'}
              size={18}
              color={isCurrent ? colors.ground : colors.quiet}
            />
          ) : (
            <Text variant="control" tone={isCurrent ? 'ground' : 'quiet'}>
              {program}
            </Text>
          )}
        </View>
        <RowLabel label={name} note={note} />
      </Touchable>
      <IconButton
        icon="more"
        label={t('presets.actionsFor', { name })}
        onPress={() => onShowActions(preset)}
        tabIndex={tabIndex}
        {...getFocusProps(index, 'actions')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.xs, backgroundColor: colors.panel },
  first: { borderTopLeftRadius: radius.panel, borderTopRightRadius: radius.panel },
  last: { borderBottomLeftRadius: radius.panel, borderBottomRightRadius: radius.panel },
  current: { backgroundColor: colors.raised },
  load: { flex: 1, paddingLeft: space.s, borderRadius: radius.inner },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 34,
    minHeight: 34,
    borderRadius: radius.inner,
    backgroundColor: colors.ground,
  },
  litKey: { backgroundColor: colors.text },
});
