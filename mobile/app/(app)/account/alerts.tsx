import type { ReactNode } from 'react';

import { Screen } from '@/components/shell/Screen';

export default function UnbuiltScreen(): ReactNode {
  return <Screen title="account/alerts">{null}</Screen>;
}
