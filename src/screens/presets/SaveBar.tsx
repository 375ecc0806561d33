import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { findFactoryPreset } from '../../services/presets/factoryPresets';
import { saveAs, saveCurrent } from '../../services/presets/savePreset';
import { selectCurrentPreset } from '../../services/presets/selectCurrentPreset';
import { selectIsEdited } from '../../services/presets/selectIsEdited';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { NameSheet } from './NameSheet';

/** The current sound and the two ways to keep it, pinned under the thumb. */
export function SaveBar({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id, name } = useAppSelector(selectCurrentPreset);
  const isEdited = useAppSelector(selectIsEdited);
  const [isNaming, setNaming] = useState(false);
  const isFactory = findFactoryPreset(id) !== undefined;
  const uneditedLabelKey = isFactory ? 'presets.currentSound' : 'presets.saved';
  const askForName = () => setNaming(true);
  const save = () => void dispatch(saveCurrent());
  return (
    <View style={styles.bar}>
      <View aria-live="polite" style={styles.sound}>
        <Text variant="label" tone="quiet">
          {t(isEdited ? 'presets.edited' : uneditedLabelKey)}
        </Text>
        <Text variant="heading" numberOfLines={1}>
          {name}
        </Text>
      </View>
      <View style={styles.buttons}>
        <ButtonRow>
          <Button label={t('presets.saveCurrent')} onPress={isFactory ? askForName : save} />
          <Button kind="primary" label={t('presets.saveAs')} onPress={askForName} />
        </ButtonRow>
      </View>
      {isNaming && (
        <NameSheet
          title={t('presets.saveAs')}
          confirmLabel={t('presets.save')}
          initialName={name}
          onSubmit={(newName) => dispatch(saveAs(newName)).then(onSaved)}
          onClose={() => setNaming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.s,
    paddingTop: space.s,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  sound: { flexGrow: 100, flexBasis: 150, minWidth: 0, paddingLeft: space.xs },
  buttons: { flexGrow: 1, maxWidth: '100%' },
});
