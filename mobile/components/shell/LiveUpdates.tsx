import type { ReactNode } from 'react';

import { useAccountSync } from '@/hooks/account/useAccountSync';
import { useAlertSync } from '@/hooks/alerts/useAlertSync';
import { useChatSync } from '@/hooks/chat/useChatSync';
import { useFinanceSync } from '@/hooks/finance/useFinanceSync';
import { useHoursSync } from '@/hooks/hours/useHoursSync';
import { useOrderSync } from '@/hooks/orders/useOrderSync';
import { useCatalogSync } from '@/hooks/products/useCatalogSync';
import { useReviewSync } from '@/hooks/reviews/useReviewSync';
import { useStoreSync } from '@/hooks/store/useStore';
import { useTeamSync } from '@/hooks/team/useTeamSync';
import { useZoneSync } from '@/hooks/zones/useZoneSync';

/** Runs each feature's frame handlers for the whole session, whichever screen is open. */
export function LiveUpdates(): ReactNode {
  useAccountSync();
  useStoreSync();
  useOrderSync();
  useAlertSync();
  useChatSync();
  useCatalogSync();
  useReviewSync();
  useFinanceSync();
  useHoursSync();
  useZoneSync();
  useTeamSync();
  return null;
}
