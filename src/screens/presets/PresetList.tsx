import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useAppSelector } from '../../services/store/hooks';
import { ListProblems } from './ListProblems';
import { PresetRow, type PresetRowActions } from './PresetRow';
import { usePresetRows, type Row } from './usePresetRows';
import { useRowFocus } from './useRowFocus';

export const PresetList = memo(function PresetList({
  query,
  ...actions
}: PresetRowActions & { query: string }) {
  const { t } = useTranslation();
  const rows = usePresetRows(query);
  const { getFocusProps, isTabStop } = useRowFocus(rows);
  const isLoading = useAppSelector(({ presets }) => !presets.listing && !presets.hasListingFailed);
  const lastSavedAt = useAppSelector(({ presets }) => presets.listing?.presets[0]?.updatedAt);
  const list = useRef<FlashListRef<Row>>(null);
  // What was just saved is at the top.
  useEffect(() => list.current?.scrollToTop({ animated: false }), [lastSavedAt]);

  if (isLoading) return <EmptyState isLoading message={t('presets.loading')} />;
  return (
    <FlashList
      // FlashList throws if a recycled cell reports its size after a search has removed its index.
      key={query}
      ref={list}
      data={rows}
      getItemType={(row) => row.kind}
      renderItem={({ item, index }) =>
        item.kind === 'preset' ? (
          <PresetRow
            {...item}
            {...actions}
            index={index}
            isTabStop={isTabStop(index)}
            getFocusProps={getFocusProps}
          />
        ) : (
          <TextRow row={item} />
        )
      }
      ListHeaderComponent={ListProblems}
      ListEmptyComponent={<EmptyState message={t('presets.noMatch', { query })} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
});

function TextRow({ row }: { row: Exclude<Row, { kind: 'preset' }> }) {
  switch (row.kind) {
    case 'message':
      return (
        <Panel style={styles.message}>
          <Text tone="quiet">{row.message}</Text>
        </Panel>
      );
    case 'heading':
      return (
        <View style={styles.heading}>
          <Text role="heading" aria-level={2} variant="label">
            {row.title}
          </Text>
          <Text variant="label" tone="quiet">
            {row.note}
          </Text>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: space.m,
    paddingBottom: space.s,
  },
  message: { padding: space.m },
});
