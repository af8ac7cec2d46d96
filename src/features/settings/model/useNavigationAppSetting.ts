import {useMutation} from '@tanstack/react-query';
import {useCallback, useState} from 'react';

import {isNavigationAppInstalled} from '@/entities/location/model/navigationApps';
import {useSession, useSessionStore} from '@/entities/session/model/sessionStore';
import {NavigationApp} from '@/shared/api/generated';
import {useScreenRefresh} from '@/shared/lib/useScreenRefresh';
import {useServices} from '@/shared/services/services';

export const NAVIGATION_APPS = Object.values(NavigationApp);

export function useNavigationAppSetting() {
  const {externalLinks} = useServices();
  const {preferredNav} = useSession().profile.courier;
  const mutation = useMutation({mutationFn: useSessionStore().setPreferredNav, scope: {id: 'preferredNav'}});
  const [missingApps, setMissingApps] = useState<NavigationApp[]>([]);

  const detectMissingApps = useCallback(async () => {
    const installedFlags = await Promise.all(NAVIGATION_APPS.map(app => isNavigationAppInstalled(externalLinks, app)));
    setMissingApps(NAVIGATION_APPS.filter((_, index) => !installedFlags[index]));
  }, [externalLinks]);
  useScreenRefresh(detectMissingApps);

  return {selectedApp: mutation.isPending ? mutation.variables : preferredNav, missingApps, selectApp: mutation.mutate};
}
