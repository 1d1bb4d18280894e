import { type AppConfig, getAppConfigRoute } from '@photo-calorie/api-contract';
import { useQuery } from '@tanstack/react-query';
import { createApiClient } from '../../services/api/api-client.ts';
import { useServices } from '../../services/services.ts';
import { useIsOnline } from '../../services/use-is-online.ts';

/** Returns undefined, and so every flag off, while the API is unreachable. Needs no session. */
export function useAppConfig(): AppConfig | undefined {
  const services = useServices();
  const isOnline = useIsOnline();
  const { data, isError } = useQuery({
    queryKey: ['appConfig'],
    queryFn: () => createApiClient(services)(getAppConfigRoute, {}),
  });
  return isOnline && !isError ? data : undefined;
}
