import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { colors, radius, space } from './theme';

interface Props {
  tone: 'info' | 'warning' | 'error';
  message: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({ tone, message, action, onDismiss }: Props) {
  const { t } = useTranslation();
  // Browsers read out an alert by themselves, but phones must be asked.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View
      role={tone === 'info' ? 'status' : 'alert'}
      style={[styles.banner, tone === 'error' && styles.error]}
    >
      <Icon
        name={tone === 'info' ? 'check' : 'alert'}
        size={20}
        color={tone === 'error' ? colors.danger : colors.text}
      />
      <View style={styles.body}>
        <Text style={styles.message}>{message}</Text>
        {action && <Button kind="primary" {...action} />}
      </View>
      {onDismiss && <IconButton icon="close" label={t('common.dismiss')} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: space.xs,
    padding: space.xs,
    paddingLeft: space.m,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.panel + space.xs,
    backgroundColor: colors.raised,
  },
  error: { borderColor: colors.danger },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
    paddingLeft: space.m,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 160, paddingVertical: space.s },
});
