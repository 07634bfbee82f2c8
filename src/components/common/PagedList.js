import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, Caption } from './AppText';
import { hasVisibleData, QueryFallback } from './QueryView';
import { StateView } from './StateView';
import { TextButton } from './TextButton';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useIsOffline } from '../../store/networkStore';
import { SearchXIcon } from '../../theme/icons';
import { colors, radii, sizes, spacing } from '../../theme/tokens';

const FLOATING_BUTTON_CLEARANCE = sizes.control + spacing.xl;
// FlashList would otherwise keep a newly prepended row above the viewport.
const SCROLL_ANCHORING = { disabled: true };

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (isOffline) return <Caption isCentered>{t('offline.moreRows')}</Caption>;
  if (query.isFetching)
    return <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.primary} />;
  return (
    <TextButton
      label={t(query.isError ? 'common.retry' : 'common.showMore')}
      onPress={query.fetchNextPage}
    />
  );
}

function EmptyState({ search, empty, refreshControl }) {
  const { t } = useTranslation();
  if (!search) return <StateView {...empty} refreshControl={refreshControl} />;
  return (
    <StateView
      icon={SearchXIcon}
      tone="neutral"
      title={t('states.noResultsTitle')}
      message={t('states.noResultsMessage', { search })}
    />
  );
}

/**
 * A virtualized list of grouped rows over a paged query, with all its states.
 * @param {object} props
 * @param {object[]} [props.items] Replaces the query's items, to merge in drafts.
 * @param {object} props.empty The props of the StateView for a list without items.
 * @param {(item: object) => string} [props.getGroupTitle] Starts a new card when its result changes.
 * @param {object[]} [props.relatedQueries] Also refetched by pull to refresh.
 */
export function PagedList({
  query,
  items = query.data ?? [],
  renderRow,
  getKey = (item) => item.id,
  getGroupTitle = () => '',
  header,
  empty,
  search,
  relatedQueries = [],
}) {
  const refreshControl = useRefreshControl([query, ...relatedQueries]);
  const paddingBottom = FLOATING_BUTTON_CLEARANCE + useBottomInset();
  const hasOnlyDrafts = query.data === undefined && items.length > 0;
  if (!hasVisibleData(query) && !hasOnlyDrafts) return <QueryFallback query={query} />;
  if (items.length === 0 && !header) {
    return <EmptyState search={search} empty={empty} refreshControl={refreshControl} />;
  }

  function renderItem({ item, index }) {
    const groupTitle = getGroupTitle(item);
    const isGroupEdge = (neighbor) => !neighbor || getGroupTitle(neighbor) !== groupTitle;
    const isFirst = isGroupEdge(items[index - 1]);
    return (
      <>
        {isFirst && groupTitle !== '' && (
          <AppText
            variant="subtitle"
            role="heading"
            style={[styles.groupTitle, index > 0 && styles.laterGroupTitle]}
          >
            {groupTitle}
          </AppText>
        )}
        <View
          style={[
            styles.row,
            isFirst && styles.firstRow,
            isGroupEdge(items[index + 1]) && styles.lastRow,
          ]}
        >
          {renderRow(item)}
        </View>
      </>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getKey}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={<EmptyState search={search} empty={empty} />}
      ListFooterComponent={
        <View style={styles.footer}>
          {(query.hasNextPage || hasOnlyDrafts) && <NextPageStatus query={query} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.ms, paddingHorizontal: spacing.md },
  header: { gap: spacing.ms, paddingTop: spacing.xs, paddingBottom: spacing.ms },
  footer: { paddingTop: spacing.ms },
  groupTitle: { paddingTop: spacing.xs, paddingBottom: spacing.ms },
  laterGroupTitle: { paddingTop: spacing.md },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: { borderTopWidth: 1, borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  lastRow: { borderBottomStartRadius: radii.card, borderBottomEndRadius: radii.card },
});
