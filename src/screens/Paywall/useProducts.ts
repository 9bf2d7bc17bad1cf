import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '../../libs/hooks/useAccount';
import { useServices } from '../../libs/hooks/useServices';
import type { Product, ProductId } from '../../services/billing.types';
import { queryKeys } from '../../services/query-keys';

const PLAN_IDS: ProductId[] = ['plus_yearly', 'plus_monthly'];

export interface Products {
  plans: Product[];
  singleFlip: Product | undefined;
}

/** The store's products, without a trial that the user has already had. */
export const useProducts = (): UseQueryResult<Products> => {
  const { billing } = useServices();
  const { trialAvailable } = useAccount().account.entitlement;
  return useQuery({
    queryKey: queryKeys.products,
    queryFn: () => billing.getProducts(),
    select: products => ({
      plans: PLAN_IDS.flatMap(planId =>
        products.filter(product => product.id === planId),
      ).map(plan => (trialAvailable ? plan : { ...plan, trialDays: null })),
      singleFlip: products.find(product => product.id === 'single_flip'),
    }),
  });
};
