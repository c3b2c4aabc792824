import type { ReactNode } from 'react';

import { Screen } from '@/components/shell/Screen';

export default function UnbuiltScreen(): ReactNode {
  return <Screen title="(tabs)/store">{null}</Screen>;
}
