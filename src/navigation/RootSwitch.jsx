import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { SessionContext } from '../hooks/useSession.js';
import { useServices } from '../hooks/useServices.js';
import { UserContext } from '../hooks/useUser.js';
import SignInScreen from '../screens/SignIn/SignInScreen';
import FaultScreen from '../screens/Start/FaultScreen';
import OtherTabScreen from '../screens/Start/OtherTabScreen';
import { createSession } from '../sync/createSession.js';
import RoleStack from './RoleStack';

export default function RootSwitch() {
  const services = useServices();
  const [session] = useState(() => createSession(services));
  const { stage, user } = useStore(session);

  useEffect(() => {
    session.start();
  }, [session]);
  useEffect(() => {
    if (stage !== 'starting') services.hideSplash();
  }, [services, stage]);

  return (
    <SessionContext value={session}>
      {stage === 'otherTab' && <OtherTabScreen />}
      {stage === 'failed' && <FaultScreen onRetry={session.restore} />}
      {stage === 'signedOut' && <SignInScreen />}
      {stage === 'signedIn' && (
        <UserContext value={user}>
          <RoleStack />
        </UserContext>
      )}
    </SessionContext>
  );
}
