import {useState, type ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';

import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';

export function SignInScreen(): ReactElement {
  const [{email, isCodeSent}, setProgress] = useState({
    email: '',
    isCodeSent: false,
  });

  return (
    <Screen title="Sign in" leading="close">
      <ScreenScrollView>
        {isCodeSent ? (
          <CodeStep
            email={email}
            onChangeEmail={() => setProgress({email, isCodeSent: false})}
          />
        ) : (
          <EmailStep
            initialEmail={email}
            onCodeSent={recipient =>
              setProgress({email: recipient, isCodeSent: true})
            }
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
