import {useQuery} from '@tanstack/react-query';

import {useSession} from '@/entities/session/model/sessionStore';

export function useOrderRecord(orderId: string) {
  const {api} = useSession();
  const {
    data: order,
    error,
    refetch,
  } = useQuery({
    queryKey: ['order', orderId],
    queryFn: async () => (await api.getOrder(orderId)).data,
  });

  return {order, error, reloadOrder: () => void refetch()};
}
