import { useState } from 'react';
import type { ReactNode } from 'react';

import { ProfileContext } from '@/hooks/profile/useProfile';
import { useProfileSync } from '@/hooks/profile/useProfileSync';
import { usePrivateStorage } from '@/hooks/submissions/usePrivateStorage';
import { useServices } from '@/hooks/useServices';
import { ProfileRepository } from '@/services/profile/ProfileRepository';
import { PushRegistration } from '@/services/profile/PushRegistration';

interface ProfileProviderProps {
  children: ReactNode;
}

export function ProfileProvider({ children }: ProfileProviderProps) {
  const services = useServices();
  const storage = usePrivateStorage();
  const [profileServices] = useState(() => {
    const repository = new ProfileRepository(services, storage);
    const pushRegistration = new PushRegistration(services.adapters.pushGateway, repository);
    return { repository, pushRegistration };
  });
  useProfileSync(profileServices);

  return <ProfileContext value={profileServices}>{children}</ProfileContext>;
}
