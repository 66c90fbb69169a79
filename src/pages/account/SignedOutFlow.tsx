import { useEffect, useState, type ReactElement } from 'react';
import { usePlatform } from '../../hooks/usePlatform';
import { loadStoredSession } from '../../services/session/sessionStorage';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { RedeemCodeScreen } from './RedeemCodeScreen';
import { SignInScreen } from './SignInScreen';
import type { AccountAddress, SignedOutScreenProps, SignedOutStep } from './useAccountForm';

export function SignedOutFlow(): ReactElement | null {
  const platform = usePlatform();
  const [step, setStep] = useState<SignedOutStep>('signIn');
  const [address, setAddress] = useState<AccountAddress>();

  useEffect(() => {
    void loadStoredSession(platform)
      .catch(() => null)
      .then((stored) =>
        setAddress({
          email: stored?.identity.user.email ?? '',
          serverUrl: stored?.identity.serverUrl ?? platform.http.defaultServerUrl,
        }),
      );
  }, [platform]);

  if (!address) return null;
  const screenProps: SignedOutScreenProps = {
    address,
    onNavigate(nextStep, { email, serverUrl }) {
      setAddress({ email, serverUrl });
      setStep(nextStep);
    },
  };
  if (step === 'signIn') return <SignInScreen {...screenProps} />;
  if (step === 'forgotPassword') return <ForgotPasswordScreen {...screenProps} />;
  return <RedeemCodeScreen {...screenProps} isInvitation={step === 'invitation'} />;
}
