import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { libraries, terms } from '../../../assets/licences.json';
import { LinkRow } from '../../components/LinkRow';
import { Panel } from '../../components/Panel';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import type { ScreenProps } from '../routes';

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>) {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('settings.licences')} onBack={() => navigation.goBack()}>
      <Panel style={styles.list}>
        {libraries.map((library) => (
          <LibraryRow key={library.name} {...library} />
        ))}
      </Panel>
    </ScreenFrame>
  );
}

function LibraryRow({ name, licence, notice, termsIndex }: (typeof libraries)[number]) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <LinkRow label={name} note={licence} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={name} onClose={() => setOpen(false)}>
          {/* The keyboard can scroll only what holds the focus. */}
          <View tabIndex={0}>
            <Text selectable>{[notice, terms[termsIndex]].join('\n\n').trim()}</Text>
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs, paddingHorizontal: space.l, paddingVertical: space.s },
});
