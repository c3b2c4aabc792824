import { type BottomTabNavigationOptions, Tabs } from 'expo-router/js-tabs';
import { Fragment, type ReactNode } from 'react';

import { NewOrderBanner } from '@/components/alerts/NewOrderBanner';
import { OverdueOrderAlert } from '@/components/alerts/OverdueOrderAlert';
import { TabBar } from '@/components/shell/TabBar';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { useMembership } from '@/context/AccountContext';
import { useUnansweredOrders } from '@/hooks/alerts/useUnansweredOrders';
import { t } from '@/services/i18n';

function createTabOptions(title: string, icon: Glyph): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, size }) => <Icon name={icon} color={String(color)} size={size} />,
  };
}

export default function TabNavigator(): ReactNode {
  const { storeId, permissions } = useMembership();
  const newOrderCount = useUnansweredOrders().filter((order) => order.storeId === storeId).length;
  return (
    <>
      {permissions.includes('orders') && <OverdueOrderAlert />}
      <Tabs
        screenOptions={{ headerShown: false }}
        // Beneath the screen, the banner appears without moving a list that is being tapped.
        tabBar={(props) => (
          <>
            <NewOrderBanner />
            <TabBar {...props} />
          </>
        )}
        // Switching store resets each tab's filters, search text and open sheets.
        screenLayout={({ children }) => <Fragment key={storeId}>{children}</Fragment>}
      >
        <Tabs.Protected guard={permissions.includes('orders')}>
          <Tabs.Screen
            name="index"
            options={{
              ...createTabOptions(t('common.tabs.orders'), 'clipboard'),
              tabBarBadge: newOrderCount,
            }}
          />
        </Tabs.Protected>
        <Tabs.Protected guard={permissions.includes('products')}>
          <Tabs.Screen
            name="products"
            options={createTabOptions(t('common.tabs.products'), 'package')}
          />
        </Tabs.Protected>
        <Tabs.Protected guard={permissions.includes('finance')}>
          <Tabs.Screen
            name="finance"
            options={createTabOptions(t('common.tabs.finance'), 'credit-card')}
          />
        </Tabs.Protected>
        <Tabs.Protected guard={permissions.includes('reviews')}>
          <Tabs.Screen
            name="reviews"
            options={createTabOptions(t('common.tabs.reviews'), 'star')}
          />
        </Tabs.Protected>
        <Tabs.Screen name="store" options={createTabOptions(t('common.tabs.store'), 'home')} />
      </Tabs>
    </>
  );
}
