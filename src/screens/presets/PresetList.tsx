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

export const PresetList = memo(function PresetList({
  query,
  ...actions
}: PresetRowActions & { query: string }) {
  const { t } = useTranslation();
  const rows = usePresetRows(query);
  const isLoading = useAppSelector(({ presets }) => !presets.listing && !presets.hasListingFailed);
  const lastSavedAt = useAppSelector(({ presets }) => presets.listing?.presets[0]?.updatedAt);
  const list = useRef<FlashListRef<Row>>(null);
  // What was just found or saved is at the top.
  useEffect(() => list.current?.scrollToTop({ animated: false }), [query, lastSavedAt]);

  if (isLoading) return <EmptyState isLoading message={t('presets.loading')} />;
  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => <ListRow row={item} {...actions} />}
      ListHeaderComponent={ListProblems}
      ListEmptyComponent={<EmptyState message={t('presets.noMatch', { query })} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
});

function ListRow({ row, ...actions }: PresetRowActions & { row: Row }) {
  switch (row.kind) {
    case 'preset':
      return <PresetRow preset={row.preset} isFirst={row.isFirst} isLast={row.isLast} {...actions} />;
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
