import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import { useTheme } from '../../../hooks/useTheme';
import type { ServerGroup } from '../../../lib/servers/listItems';
import { getSubscriptionName } from '../../../lib/subscriptions/plan';
import { useAppNavigation } from '../../../navigation/routes';
import { updateListOptions } from '../../../reducers/servers/listOptionsThunks';
import { selectListOptions } from '../../../selectors/serverSelectors';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../../theme/tokens';

interface GroupHeaderProps {
  group: ServerGroup;
  isCollapsed: boolean;
  isCollapsible: boolean;
}

export function GroupHeader({
  group: { id, subscription, servers },
  isCollapsed,
  isCollapsible,
}: GroupHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const save = useSave();
  const listOptions = useAppSelector(selectListOptions);
  const name = subscription
    ? getSubscriptionName(subscription)
    : t('serverList.manual');

  function toggleGroup(): void {
    const otherIds = listOptions.collapsedGroupIds.filter(
      groupId => groupId !== id,
    );
    const collapsedGroupIds = isCollapsed ? otherIds : [...otherIds, id];
    void save(updateListOptions({ collapsedGroupIds }));
  }

  const openDetail = (): void =>
    navigation.navigate('SubscriptionDetail', { subscriptionId: id });

  return (
    <View style={styles.header}>
      <Pressable
        role={subscription ? 'button' : 'heading'}
        tabIndex={subscription ? 0 : -1}
        onPress={subscription && openDetail}
        style={({ pressed }) => [
          styles.heading,
          pressed && subscription && { backgroundColor: colors.pressed },
        ]}
      >
        <View style={styles.titleRow}>
          <AppText variant="button" numberOfLines={2} style={styles.title}>
            {name}
          </AppText>
          {subscription && (
            <Icon name="chevron-right" size={20} color="primary" />
          )}
        </View>
        <AppText variant="note" color="textSecondary">
          {t('serverList.serverCount', { count: servers.length })}
        </AppText>
        {subscription?.announcement !== undefined && (
          <AppText variant="note" numberOfLines={2}>
            {subscription.announcement}
          </AppText>
        )}
        {subscription?.failure && (
          <Badge tone="error" label={t('subscription.refreshFailed')} />
        )}
      </Pressable>
      {isCollapsible && (
        <IconButton
          isPlain
          icon={isCollapsed ? 'expand-more' : 'expand-less'}
          label={
            isCollapsed
              ? t('serverList.expand', { name })
              : t('serverList.collapse', { name })
          }
          onPress={toggleGroup}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  heading: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.innerTile,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
});
