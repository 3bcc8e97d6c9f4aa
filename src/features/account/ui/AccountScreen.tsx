import CircleUser from 'lucide-react-native/icons/circle-user';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {
  useSessionStore,
  type Session,
} from '@/entities/account/model/sessionStore';
import type {StackScreenProps} from '@/shared/navigation/routes';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {radii} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';
import {IconTile} from '@/shared/ui/IconTile';
import {ListCard} from '@/shared/ui/ListCard';
import {ListRow} from '@/shared/ui/ListRow';
import {LoadingState} from '@/shared/ui/LoadingState';
import {Screen} from '@/shared/ui/Screen';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';

import {useAccountActions} from '../model/useAccountActions';
import {DeletionSheet} from './DeletionSheet';
import {HiddenAuthorsSection} from './HiddenAuthorsSection';
import {OwnLayoutsSection} from './OwnLayoutsSection';

export function AccountScreen({
  navigation,
}: StackScreenProps<'Account'>): ReactElement {
  const {session, isRestored} = useSessionStore(state => state);

  return (
    <Screen title="Account">
      <ScreenScrollView>
        {!isRestored && <LoadingState message="Checking your sign-in…" />}
        {session && <SignedInAccount session={session} />}
        {isRestored && !session && (
          <>
            <EmptyState
              icon={CircleUser}
              title="Share your stores"
              message="Sign in to publish layouts for shoppers near you. Browsing and importing need no account.">
              <Button
                label="Sign in"
                onPress={() => navigation.navigate('SignIn')}
              />
            </EmptyState>
            <HiddenAuthorsSection />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function SignedInAccount({session}: {session: Session}): ReactElement {
  const styles = useStyles();
  const {signOut, deleteAccount} = useAccountActions();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <>
      <Card style={styles.identity}>
        <View aria-hidden style={styles.avatar}>
          <AppText variant="title" color="onAccent" allowFontScaling={false}>
            {session.email.charAt(0).toUpperCase()}
          </AppText>
        </View>
        <View style={styles.identityText}>
          <AppText variant="overline" color="secondaryText">
            Signed in as
          </AppText>
          <AppText variant="strong" numberOfLines={1} ellipsizeMode="middle">
            {session.email}
          </AppText>
        </View>
      </Card>
      <OwnLayoutsSection authorId={session.authorId} />
      <HiddenAuthorsSection />
      <ListCard>
        <ListRow
          title="Sign out"
          leading={<IconTile icon={LogOut} />}
          onPress={signOut}
        />
        <ListRow
          title="Delete account"
          leading={<IconTile tone="danger" icon={Trash} />}
          onPress={() => setIsDeleting(true)}
        />
      </ListCard>
      {isDeleting && (
        <DeletionSheet
          title="Delete your account?"
          message="Your published layouts, photos and reports are deleted for good. Lists and stores on this phone stay."
          confirmLabel="Delete for good"
          onDelete={deleteAccount}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  identity: {flexDirection: 'row', alignItems: 'center'},
  identityText: {flex: 1},
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
