import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Download from 'lucide-react-native/icons/download';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {TripLoadFailureBanner} from '@/entities/trip/ui/TripLoadFailureBanner';
import {AppText} from '@/shared/ui/AppText';
import {Badge} from '@/shared/ui/Badge';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';
import {IconTile} from '@/shared/ui/IconTile';
import {Illustration} from '@/shared/ui/Illustration';
import {ListCard} from '@/shared/ui/ListCard';
import {ListRow} from '@/shared/ui/ListRow';
import {Screen} from '@/shared/ui/Screen';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';
import {Section} from '@/shared/ui/Section';

import {useBackupScreen} from '../model/useBackupScreen';
import {formatRecordCount, RECORD_KINDS} from './recordKinds';
import {RestoreSheet} from './RestoreSheet';

export function BackupScreen(): ReactElement {
  const model = useBackupScreen();
  const {currentCounts, pendingOperation, successMessage, errorMessage} = model;
  const isBusy = pendingOperation !== undefined;
  const isSaving = pendingOperation === 'save';

  const footer = (
    <>
      {!!successMessage && <Banner tone="success" message={successMessage} />}
      {!!errorMessage && <Banner tone="danger" message={errorMessage} />}
      <ButtonRow>
        <Button
          variant="secondary"
          icon={ArchiveRestore}
          label="Restore"
          isDisabled={isBusy}
          isLoading={isBusy && !isSaving}
          onPress={model.openBackup}
        />
        <Button
          icon={Download}
          label="Save backup"
          isDisabled={isBusy}
          isLoading={isSaving}
          onPress={model.saveBackup}
        />
      </ButtonRow>
    </>
  );

  return (
    <>
      <Screen title="Backup and restore" footer={footer}>
        <ScreenScrollView>
          <TripLoadFailureBanner />
          <View>
            <Illustration icon={DatabaseBackup} tone="accent" />
            <AppText color="secondaryText" align="center">
              Your data lives only on this phone. Save it as one file to keep it
              safe, or to move it to a new phone.
            </AppText>
          </View>
          <Section title="What a backup holds">
            <ListCard>
              {RECORD_KINDS.map(({key, label, icon}) => (
                <ListRow
                  key={key}
                  title={label}
                  leading={<IconTile icon={icon} />}
                  trailing={
                    <Badge label={formatRecordCount(currentCounts[key])} />
                  }
                />
              ))}
            </ListCard>
          </Section>
          <Banner
            tone="info"
            message="Settings are included; your account and subscription are not. Anyone who has the file can read it."
          />
        </ScreenScrollView>
      </Screen>
      {model.openedBackup && (
        <RestoreSheet
          backup={model.openedBackup}
          currentCounts={currentCounts}
          onConfirm={model.restoreBackup}
          onClose={model.closeBackup}
        />
      )}
    </>
  );
}
