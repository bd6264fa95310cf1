import { useLinkingURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { AuthNavigator } from '@/app/auth/auth-navigator';
import { FirstSyncScreen } from '@/app/auth/first-sync';
import { ProfileSetupScreen } from '@/app/auth/profile-setup';
import { INVITE_LINK_PATH } from '@/core/teams/invites';
import { UploadProvider } from '@/src/components/attachments/UploadProvider';
import { OverlayHost } from '@/src/components/ui';
import { useSessionStatus } from '@/src/hooks/useAuth';
import { useRecord } from '@/src/hooks/useRecordView';
import { UserRuntimeContext } from '@/src/hooks/useRuntime';
import { useUserRuntimeLifecycle } from '@/src/hooks/useRuntimeLifecycle';
import { MainNavigator } from './main-navigator';

interface SignedInProps {
  userId: string;
  linkUrl: string | null;
}

function ProfileRouter({ userId, linkUrl }: SignedInProps): ReactNode {
  const user = useRecord('user', userId);
  if (user?.name) return <MainNavigator initialUrl={linkUrl} />;
  return <OverlayHost>{user ? <ProfileSetupScreen linkUrl={linkUrl} /> : <FirstSyncScreen />}</OverlayHost>;
}

function SignedInApp(props: SignedInProps): ReactNode {
  const runtime = useUserRuntimeLifecycle(props.userId);
  return (
    runtime && (
      <UserRuntimeContext value={runtime}>
        <UploadProvider>
          <ProfileRouter {...props} />
        </UploadProvider>
      </UserRuntimeContext>
    )
  );
}

/** The link that opened the app, until the user who followed it signs out. */
function usePendingLink(userId: string | undefined): string | null {
  const url = useLinkingURL();
  const [previousUserId, setPreviousUserId] = useState(userId);
  const [usedUrl, setUsedUrl] = useState<string | null>(null);
  if (userId !== previousUserId) {
    setPreviousUserId(userId);
    if (previousUserId) setUsedUrl(url);
  }
  return url === usedUrl ? null : url;
}

/** Chooses between sign-in and the app. It holds the link that opened the app until the user has signed in. */
export function SessionRouter(): ReactNode {
  const { userId } = useSessionStatus();
  const linkUrl = usePendingLink(userId);
  if (userId) return <SignedInApp key={userId} userId={userId} linkUrl={linkUrl} />;
  return <AuthNavigator hasInvitation={linkUrl?.includes(INVITE_LINK_PATH) ?? false} />;
}
