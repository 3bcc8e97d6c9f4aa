import {AccountScreen} from '@/features/account/ui/AccountScreen';
import {CommunityLayoutScreen} from '@/features/community-layout/ui/CommunityLayoutScreen';
import {ReportScreen} from '@/features/community-layout/ui/ReportScreen';
import {PublishScreen} from '@/features/community-publish/ui/PublishScreen';
import {UpdateScreen} from '@/features/community-publish/ui/UpdateScreen';
import {GuidelinesScreen} from '@/features/policies/ui/GuidelinesScreen';
import {PrivacyScreen} from '@/features/policies/ui/PrivacyScreen';
import {SignInScreen} from '@/features/sign-in/ui/SignInScreen';

import {Stack} from './Stack';

export const communityScreens = (
  <>
    <Stack.Screen name="CommunityLayout" component={CommunityLayoutScreen} />
    <Stack.Screen name="CommunityReport" component={ReportScreen} />
    <Stack.Screen name="CommunityPublish" component={PublishScreen} />
    <Stack.Screen name="CommunityUpdate" component={UpdateScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="Guidelines" component={GuidelinesScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
  </>
);
