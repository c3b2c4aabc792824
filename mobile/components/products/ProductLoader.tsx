import type { ProductRead } from '@jaras/api-client';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useProduct } from '@/hooks/products/useProduct';

interface ProductLoaderProps {
  /** With `isDeleted`, `product` is the last version before its deletion. */
  children: (product: ProductRead, isDeleted: boolean) => ReactNode;
}

/** Renders `children` with the route's product, or a placeholder until that has loaded. */
export function ProductLoader({ children }: ProductLoaderProps): ReactNode {
  const query = useProduct(useLocalSearchParams<{ productId: string }>().productId);
  return query.data ? (
    children(query.data, query.error?.code === 'not_found')
  ) : (
    <ScrollBody>
      <QueryPlaceholder query={query} />
    </ScrollBody>
  );
}
